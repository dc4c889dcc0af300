import type {
  Address,
  KnownPosition,
  WalletQuery,
  WalletsCheck,
} from '@rangebell/core';
import {
  getFixedRegistries,
  isInRegistry,
  readPositionCount,
  type Registry,
} from '../discovery/registries';
import { selectGaugesToCheck } from '../discovery/selectGaugesToCheck';
import { readCurrentTicks } from '../protocols/readCurrentTicks';
import type { ReadContext } from '../ReadContext';
import { readCustody } from './readCustody';

type Comparison = 'equal' | 'changed' | 'unreadable';

type OwnerComparison = { owner: Address; comparisons: Comparison[] };

async function comparePosition(
  context: ReadContext,
  owner: Address,
  position: KnownPosition,
): Promise<Comparison> {
  const { protocol } = context.getAdapters(position.managerAddress);
  const [custody, liquidity] = await Promise.all([
    readCustody(context, owner, position),
    protocol.readLiquidity(Number(position.positionKey)),
  ]);
  if (custody.status !== 'owned') {
    return custody.status === 'unreadable' ? 'unreadable' : 'changed';
  }
  if (liquidity === null) {
    return 'unreadable';
  }
  const isEqual =
    liquidity === position.liquidity &&
    custody.stakingAddress === position.stakingAddress;
  return isEqual ? 'equal' : 'changed';
}

/** While every known position is in place, an equal count proves that there is no new one. */
async function compareCount(
  { snapshot }: ReadContext,
  { owner, knownPositions }: WalletQuery,
  registry: Registry,
): Promise<Comparison> {
  const positionCount = await readPositionCount(snapshot, registry, owner);
  if (positionCount === null) {
    return 'unreadable';
  }
  const knownCount = knownPositions.filter(position =>
    isInRegistry(position, registry),
  ).length;
  return positionCount === knownCount ? 'equal' : 'changed';
}

function compareKnownState(
  context: ReadContext,
  wallets: WalletQuery[],
): Promise<OwnerComparison[]> {
  const registries = getFixedRegistries(context.snapshot.network);
  return Promise.all(
    wallets.map(async wallet => {
      const { owner, knownPositions } = wallet;
      const comparisons = await Promise.all([
        ...knownPositions.map(position =>
          comparePosition(context, owner, position),
        ),
        ...registries.map(registry => compareCount(context, wallet, registry)),
      ]);
      return { owner, comparisons };
    }),
  );
}

async function compareGaugeCounts(
  context: ReadContext,
  wallets: WalletQuery[],
): Promise<OwnerComparison[]> {
  const gaugesByOwner = await selectGaugesToCheck(
    context,
    wallets.map(wallet => wallet.owner),
  );
  return Promise.all(
    wallets.map(async wallet => {
      const gauges = gaugesByOwner.get(wallet.owner) ?? [];
      const comparisons = await Promise.all(
        gauges.map(gauge => compareCount(context, wallet, gauge)),
      );
      return { owner: wallet.owner, comparisons };
    }),
  );
}

function findOwners(
  results: OwnerComparison[],
  comparison: Comparison,
): Set<Address> {
  return new Set(
    results
      .filter(result => result.comparisons.includes(comparison))
      .map(result => result.owner),
  );
}

export async function checkWallets(
  context: ReadContext,
  wallets: WalletQuery[],
): Promise<WalletsCheck> {
  const [knownResults, gaugeResults, tickByPoolAddress] = await Promise.all([
    compareKnownState(context, wallets),
    compareGaugeCounts(context, wallets),
    readCurrentTicks(
      context.snapshot,
      wallets.flatMap(wallet => wallet.knownPositions),
    ),
  ]);
  const results = [...knownResults, ...gaugeResults];
  return {
    block: context.block,
    tickByPoolAddress,
    changedOwners: findOwners(results, 'changed'),
    unreadableOwners: findOwners(results, 'unreadable'),
  };
}
