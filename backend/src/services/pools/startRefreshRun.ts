import {
  getTrailingHourStarts,
  type Block,
  type HourBoundary,
  type NetworkId,
  type PoolReader,
} from '@rangebell/core';
import { compact } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';
import type { BackendContext } from '../../context';
import {
  getPoolRefreshState,
  type PoolRefreshState,
} from '../../db/poolRefreshStates';
import { describeError } from '../../describeError';

/** The fixed inputs of one refresh of one network. */
export type RefreshRun = {
  network: NetworkId;
  startedAt: number;
  head: Block;
  /** When head was first seen, so that a frozen node does not make old figures look new. */
  updatedAt: number;
  /** The hours that overlap the day before head, oldest first. One whose search failed is absent. */
  hourBoundaries: HourBoundary[];
  previousState: PoolRefreshState;
};

async function findHourBoundaries(
  poolReader: PoolReader,
  network: NetworkId,
  head: Block,
  knownBoundaries: HourBoundary[],
): Promise<HourBoundary[]> {
  async function searchBoundary(hourStart: number) {
    try {
      const blockNumber = await poolReader.findFirstBlockAt(
        network,
        hourStart,
        head,
      );
      return { hourStart, blockNumber };
    } catch (error) {
      // Only volume depends on the boundaries, and the next run searches the absent ones.
      logger.warn('Hour boundary search failed', {
        network,
        error: describeError(error),
      });
      return null;
    }
  }
  const boundaries = await Promise.all(
    getTrailingHourStarts(head.time).map(
      hourStart =>
        knownBoundaries.find(known => known.hourStart === hourStart) ??
        searchBoundary(hourStart),
    ),
  );
  return compact(boundaries);
}

/** Rejects when the node is behind the previous run. */
export async function startRefreshRun(
  { db, poolReader, getNow }: BackendContext,
  network: NetworkId,
): Promise<RefreshRun> {
  const startedAt = getNow();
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
  const updatedAt = isNewBlock ? startedAt : previousState.blockFirstSeenAt;
  return { network, startedAt, head, updatedAt, hourBoundaries, previousState };
}
