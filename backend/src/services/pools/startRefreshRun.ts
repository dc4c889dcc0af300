import {
  getTrailingHourStarts,
  type Block,
  type HourBoundary,
  type NetworkId,
} from '@rangebell/core';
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
  /** The hours that overlap the day before head, oldest first. */
  hourBoundaries: HourBoundary[];
  previousState: PoolRefreshState;
};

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

  const findBoundary = async (hourStart: number) =>
    previousState.hourBoundaries.find(
      known => known.hourStart === hourStart,
    ) ?? {
      hourStart,
      blockNumber: await poolReader.findFirstBlockAt(network, hourStart, head),
    };
  const hourBoundaries = await Promise.all(
    getTrailingHourStarts(head.time).map(findBoundary),
  );
  const isNewBlock = head.number > previousState.blockNumber;
  const updatedAt = isNewBlock ? getNow() : previousState.blockFirstSeenAt;
  return { network, head, updatedAt, hourBoundaries, previousState };
}
