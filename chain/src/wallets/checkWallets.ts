import {
  findDeployment,
  type Address,
  type WalletQuery,
  type WalletsCheck,
} from '@rangebell/core';
import { flatMap, partition } from 'es-toolkit';
import { getFixedRegistries } from '../discovery/registries';
import { selectGaugesToCheck } from '../discovery/selectGaugesToCheck';
import { readCurrentTicks } from '../protocols/readCurrentTicks';
import type { ReadContext } from '../ReadContext';
import { isolateRateLimit } from './isolateRateLimit';
import {
  compareCounts,
  compareHolders,
  compareLiquidity,
  compareStakers,
  type Mismatch,
} from './mismatches';

async function compareGaugeCounts(
  context: ReadContext,
  wallets: WalletQuery[],
): Promise<Mismatch[]> {
  const getGauges = await selectGaugesToCheck(
    context,
    wallets.map(wallet => wallet.owner),
  );
  return compareCounts(context, wallets, getGauges);
}

function getOwners(items: { owner: Address }[]): Set<Address> {
  return new Set(items.map(({ owner }) => owner));
}

async function compareWallets(
  context: ReadContext,
  wallets: WalletQuery[],
): Promise<WalletsCheck> {
  const { snapshot, block } = context;
  // A deployment that has left the table must not fail the other wallets.
  const [positions, unsupportedPositions] = partition(
    flatMap(wallets, ({ owner, knownPositions }) =>
      knownPositions.map(position => ({
        owner,
        tokenId: Number(position.positionKey),
        position,
      })),
    ),
    ({ position }) =>
      findDeployment(snapshot.network, position.managerAddress) !== undefined,
  );
  const registries = getFixedRegistries(snapshot.network);

  const [tickByPoolAddress, ...mismatchLists] = await Promise.all([
    readCurrentTicks(
      snapshot,
      positions.map(({ position }) => position),
    ),
    compareLiquidity(context, positions),
    compareHolders(context, positions),
    compareStakers(context, positions),
    compareCounts(context, wallets, () => registries),
    compareGaugeCounts(context, wallets),
  ]);
  const [unreadable, changed] = partition(
    mismatchLists.flat(),
    mismatch => mismatch.isUnreadable,
  );
  return {
    block,
    tickByPoolAddress,
    changedOwners: getOwners(changed),
    unreadableOwners: getOwners([...unreadable, ...unsupportedPositions]),
  };
}

export async function checkWallets(
  context: ReadContext,
  wallets: WalletQuery[],
): Promise<WalletsCheck> {
  try {
    return await compareWallets(context, wallets);
  } catch (error) {
    const { results: checks, refusedItems: refusedWallets } =
      await isolateRateLimit(context, error, wallets, compareWallets);
    return {
      block: context.block,
      tickByPoolAddress: new Map(
        checks.flatMap(check => [...check.tickByPoolAddress]),
      ),
      changedOwners: new Set(checks.flatMap(check => [...check.changedOwners])),
      unreadableOwners: new Set([
        ...checks.flatMap(check => [...check.unreadableOwners]),
        ...getOwners(refusedWallets),
      ]),
    };
  }
}
