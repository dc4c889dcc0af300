import type {
  Address,
  PositionReading,
  PositionRef,
  WalletQuery,
} from '@rangebell/core';
import { difference } from 'es-toolkit';
import { listTokenIds } from '../discovery/listTokenIds';
import type { Holding } from '../discovery/readHoldings';
import { getRegistryAddress, type Registry } from '../discovery/registries';
import type { ReadContext } from '../ReadContext';
import type { PositionOutcome } from './readKnownPosition';
import { readPosition } from './readPosition';

function getTokenId(position: PositionRef): number {
  return Number(position.positionKey);
}

async function readNewPosition(
  context: ReadContext,
  owner: Address,
  { managerAddress, stakingAddress }: Registry,
  tokenId: number,
): Promise<PositionOutcome> {
  const ref = { managerAddress, positionKey: String(tokenId) };
  const summary = await context
    .getAdapters(managerAddress)
    .protocol.readPositionSummary(tokenId);
  const reading =
    summary &&
    (await readPosition(context, owner, {
      stakingAddress,
      ...ref,
      ...summary,
    }));
  return reading ? { status: 'read', reading } : { status: 'unreadable', ref };
}

/** Finds and reads the positions of a holding that wallet does not know yet. */
export async function readNewPositions(
  context: ReadContext,
  { owner, knownPositions }: WalletQuery,
  { positionCount, ...registry }: Holding,
  knownReadings: PositionReading[],
): Promise<{ outcomes: PositionOutcome[]; unlistedCount: number }> {
  if (positionCount === null) {
    // An unknown count must make the scan incomplete.
    return { outcomes: [], unlistedCount: 1 };
  }
  const confirmedIds = knownReadings
    .filter(
      reading => getRegistryAddress(reading) === getRegistryAddress(registry),
    )
    .map(getTokenId);
  const tokenIds = await listTokenIds(context, {
    registry,
    owner,
    positionCount,
    confirmedIds,
  });

  const knownIds = knownPositions
    .filter(position => position.managerAddress === registry.managerAddress)
    .map(getTokenId);
  const outcomes = await Promise.all(
    difference(tokenIds, knownIds).map(tokenId =>
      readNewPosition(context, owner, registry, tokenId),
    ),
  );
  return {
    outcomes,
    unlistedCount: Math.max(positionCount - tokenIds.length, 0),
  };
}
