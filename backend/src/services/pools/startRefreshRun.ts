import {
  getTrailingHourStarts,
  type Block,
  type HourBoundary,
  type NetworkId,
  type PoolReader,
} from '@rangebell/core';
import { logger } from 'firebase-functions/logger';
import type { BackendContext } from '../../context';
import {
  getPoolRefreshState,
  type PoolRefreshState,
} from '../../db/poolRefreshStates';

/** The fixed inputs of one refresh of one network. */
export type RefreshRun = {
  network: NetworkId;
  head: Block;
  /** When head was first seen, so that a frozen node does not make old figures look new. */
  updatedAt: number;
  /** The hours that overlap the day before head, oldest first. Empty when their search failed. */
  hourBoundaries: HourBoundary[];
  previousState: PoolRefreshState;
};

async function findHourBoundaries(
  poolReader: PoolReader,
  network: NetworkId,
  head: Block,
  knownBoundaries: HourBoundary[],
): Promise<HourBoundary[]> {
  const findBoundary = async (hourStart: number) =>
    knownBoundaries.find(known => known.hourStart === hourStart) ?? {
      hourStart,
      blockNumber: await poolReader.findFirstBlockAt(network, hourStart, head),
    };
  try {
    return await Promise.all(
      getTrailingHourStarts(head.time).map(findBoundary),
    );
  } catch (error) {
    // Only volume depends on the boundaries, so prices and TVL are still refreshed.
    logger.warn('Hour boundary search failed', error, { network });
    return [];
  }
}

/** Rejects when the node is behind the previous run. */
export async function startRefreshRun(
  { db, poolReader, getNow }: BackendContext,
  network: NetworkId,
): Promise<RefreshRun> {
  const previousState = await getPoolRefreshState(db, network);
  const head = await poolReader.readHeadBlock(network);
  if (head.number < previousState.blockNumber) {
    throw new Error(
      `Head block ${head.number} is behind stored block ${previousState.blockNumber}`,
    );
  }

  const hourBoundaries = await findHourBoundaries(
    poolReader,
    network,
    head,
    previousState.hourBoundaries,
  );
  const isNewBlock = head.number > previousState.blockNumber;
  const updatedAt = isNewBlock ? getNow() : previousState.blockFirstSeenAt;
  return { network, head, updatedAt, hourBoundaries, previousState };
}
