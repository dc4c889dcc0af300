import {
  MAX_POSITIONS_PER_WALLET,
  NETWORKS,
  TooManyPositionsError,
  type Address,
  type PositionReading,
  type PositionRef,
  type WalletQuery,
  type WalletReading,
} from '@rangebell/core';
import { sumBy } from 'es-toolkit';
import type { Snapshot } from '../batch/Snapshot';
import { readHoldings } from '../discovery/readHoldings';
import { NFT } from '../protocols/nftViews';
import type { ReadContext } from '../ReadContext';
import { readKnownPosition, type PositionOutcome } from './readKnownPosition';
import { readNewPositions } from './readNewPositions';

function getReadings(outcomes: PositionOutcome[]): PositionReading[] {
  return outcomes
    .filter(outcome => outcome.status === 'read')
    .map(outcome => outcome.reading);
}

function getRefs(
  outcomes: PositionOutcome[],
  status: 'burned' | 'transferred' | 'unreadable',
): PositionRef[] {
  return outcomes.flatMap(outcome =>
    outcome.status === status ? [outcome.ref] : [],
  );
}

/** A node that is still syncing has the right chain id and no contracts, which must not read as an empty wallet. */
async function assertManagerExists(
  snapshot: Snapshot,
  owner: Address,
): Promise<void> {
  const { network, blockNumber } = snapshot;
  const results = await Promise.all(
    NETWORKS[network].deployments.map(({ positionManager }) =>
      snapshot.call(NFT.balanceOf, positionManager, owner),
    ),
  );
  if (results.every(({ status }) => status === 'empty')) {
    throw new Error(
      `No position manager of ${network} has code at block ${blockNumber}`,
    );
  }
}

/** Takes one round trip when the known positions account for every count. */
export async function readWallet(
  context: ReadContext,
  wallet: WalletQuery,
): Promise<WalletReading> {
  const { owner, knownPositions } = wallet;
  const [holdings, knownOutcomes] = await Promise.all([
    readHoldings(context, owner),
    Promise.all(
      knownPositions.map(position =>
        readKnownPosition(context, owner, position),
      ),
    ),
    assertManagerExists(context.snapshot, owner),
  ]);

  const positionCount = sumBy(holdings, holding => holding.positionCount ?? 0);
  if (positionCount > MAX_POSITIONS_PER_WALLET) {
    throw new TooManyPositionsError(positionCount);
  }

  const knownReadings = getReadings(knownOutcomes);
  const discoveries = await Promise.all(
    holdings.map(holding =>
      readNewPositions(context, wallet, holding, knownReadings),
    ),
  );
  const outcomes = knownOutcomes.concat(
    discoveries.flatMap(discovery => discovery.outcomes),
  );
  return {
    block: context.block,
    positions: getReadings(outcomes),
    burned: getRefs(outcomes, 'burned'),
    transferred: getRefs(outcomes, 'transferred'),
    unreadable: getRefs(outcomes, 'unreadable'),
    unlistedCount: sumBy(discoveries, discovery => discovery.unlistedCount),
  };
}
