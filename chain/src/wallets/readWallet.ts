import {
  MAX_POSITIONS_PER_WALLET,
  TooManyPositionsError,
  type PositionReading,
  type PositionRef,
  type WalletQuery,
  type WalletReading,
} from '@rangebell/core';
import { sumBy } from 'es-toolkit';
import { readHoldings } from '../discovery/readHoldings';
import type { ReadContext } from '../ReadContext';
import { assertManagerExists } from './assertManagerExists';
import { isolateRateLimit } from './isolateRateLimit';
import { readKnownPosition, type PositionOutcome } from './readKnownPosition';
import { readNewPositions } from './readNewPositions';

type WalletOutcome = { outcomes: PositionOutcome[]; unlistedCount: number };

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

function readKnownPositions(
  context: ReadContext,
  { owner, knownPositions }: WalletQuery,
): Promise<PositionOutcome[]> {
  return Promise.all(
    knownPositions.map(position => readKnownPosition(context, owner, position)),
  );
}

/** Takes one round trip when the known positions account for every count. */
async function readAllPositions(
  context: ReadContext,
  wallet: WalletQuery,
): Promise<WalletOutcome> {
  const [holdings, knownOutcomes] = await Promise.all([
    readHoldings(context, wallet.owner),
    readKnownPositions(context, wallet),
    assertManagerExists(context.snapshot),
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
  return {
    outcomes: knownOutcomes.concat(
      discoveries.flatMap(discovery => discovery.outcomes),
    ),
    unlistedCount: sumBy(discoveries, discovery => discovery.unlistedCount),
  };
}

/** Skips discovery: the unreadable positions already make the scan incomplete. */
async function recoverKnownPositions(
  context: ReadContext,
  wallet: WalletQuery,
  error: unknown,
): Promise<WalletOutcome> {
  const { results, refusedItems } = await isolateRateLimit(
    context,
    error,
    wallet.knownPositions,
    (groupContext, knownPositions) =>
      readKnownPositions(groupContext, { ...wallet, knownPositions }),
  );
  const refusedOutcomes = refusedItems.map(
    ({ managerAddress, positionKey }): PositionOutcome => ({
      status: 'unreadable',
      ref: { managerAddress, positionKey },
    }),
  );
  return { outcomes: results.flat().concat(refusedOutcomes), unlistedCount: 0 };
}

export async function readWallet(
  context: ReadContext,
  wallet: WalletQuery,
): Promise<WalletReading> {
  const { outcomes, unlistedCount } = await readAllPositions(
    context,
    wallet,
  ).catch(error => recoverKnownPositions(context, wallet, error));
  return {
    block: context.block,
    positions: getReadings(outcomes),
    burned: getRefs(outcomes, 'burned'),
    transferred: getRefs(outcomes, 'transferred'),
    unreadable: getRefs(outcomes, 'unreadable'),
    unlistedCount,
  };
}
