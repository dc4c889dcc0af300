import {
  appendSegment,
  EMPTY_SWAP_LEDGER,
  findVolumeSide,
  getSwapValues,
  getTrailingHourStarts,
  HOUR_MS,
  MINUTE_MS,
  splitIntoHourSegments,
  type HourSegment,
  type Pricing,
  type SwapLedger,
  type SwapTotals,
  type ValuedPool,
} from '@rangebell/core';
import { keyBy, uniq } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';
import type { BackendContext } from '../../context';
import { describeError } from '../../describeError';
import type { RefreshRun } from './startRefreshRun';

/** Measured from the start of the run, so that the task can store its progress however long the pool reads took. */
const COUNTING_DEADLINE_MS = 9 * MINUTE_MS;

export type PoolActivity = {
  pool: ValuedPool;
  ledger: SwapLedger;
  /** The tick after the last swap that this run counted. Null when there was none, or it drained the pool. */
  lastTick: number | null;
  /** lastTick at the end of each hour that this run counted, keyed by that time. */
  closingTicks: Map<number, number | null>;
};

function recordSegment(
  activity: PoolActivity,
  segment: HourSegment,
  totals: SwapTotals | undefined,
  pricing: Pricing,
): void {
  const values = totals ? getSwapValues(pricing, activity.pool, totals) : null;
  activity.ledger = appendSegment(activity.ledger, segment, values);
  if (totals) {
    activity.lastTick = totals.lastTick;
  }
  activity.closingTicks.set(segment.hourStart + HOUR_MS, activity.lastTick);
}

/**
 * Advances each pool's ledger from its cursor to the head block. A new
 * pool starts a day back. After a failed read, the ledgers keep the hours that
 * were completed, and the next run resumes from there.
 */
export async function countNewSwaps(
  { poolReader, getNow }: BackendContext,
  { network, startedAt, head, hourBoundaries, previousState }: RefreshRun,
  pools: ValuedPool[],
  pricing: Pricing,
): Promise<PoolActivity[]> {
  const entries = keyBy(previousState.pools, entry => entry.poolAddress);
  const activities = pools.map<PoolActivity>(pool => ({
    pool,
    ledger: entries[pool.poolAddress]?.ledger ?? EMPTY_SWAP_LEDGER,
    lastTick: null,
    closingTicks: new Map(),
  }));
  const remainingMs = startedAt + COUNTING_DEADLINE_MS - getNow();
  const hasEveryBoundary =
    hourBoundaries.length === getTrailingHourStarts(head.time).length;
  if (remainingMs <= 0 || !hasEveryBoundary) {
    return activities;
  }

  const pricedActivities = activities.filter(
    ({ pool }) => findVolumeSide(pricing, pool) !== null,
  );
  // Newest cursor first, so that a slow backfill never delays the pools that are up to date.
  const cursors = uniq(
    pricedActivities.map(({ ledger }) => ledger.cursorBlock),
  ).sort((first, second) => second - first);
  const signal = AbortSignal.timeout(remainingMs);

  async function countFromCursor(fromBlock: number) {
    const group = pricedActivities.filter(
      ({ ledger }) => ledger.cursorBlock === fromBlock,
    );
    const groupPools = group.map(({ pool }) => pool);
    const blockRange = { fromBlock, toBlock: head.number };
    for (const segment of splitIntoHourSegments(blockRange, hourBoundaries)) {
      const totalsByPool = await poolReader.readSwapTotals(
        network,
        groupPools,
        segment,
        { signal },
      );
      for (const activity of group) {
        const totals = totalsByPool.get(activity.pool.poolAddress);
        recordSegment(activity, segment, totals, pricing);
      }
    }
  }

  try {
    for (const cursor of cursors) {
      await countFromCursor(cursor);
    }
  } catch (error) {
    logger.warn('Swap counting stopped early', {
      network,
      error: describeError(error),
    });
  }
  return activities;
}
