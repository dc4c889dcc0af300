import {
  appendSegment,
  EMPTY_SWAP_LEDGER,
  findVolumeSide,
  getSwapValues,
  HOUR_MS,
  MINUTE_MS,
  splitIntoHourSegments,
  type HourlyTick,
  type HourSegment,
  type Pricing,
  type SwapLedger,
  type SwapTotals,
  type ValuedPool,
} from '@rangebell/core';
import { keyBy, uniq } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';
import type { BackendContext } from '../../context';
import type { RefreshRun } from './startRefreshRun';

/** Leaves the task enough time to store its progress. */
const COUNTING_TIMEOUT_MS = 6 * MINUTE_MS;

export type PoolActivity = {
  pool: ValuedPool;
  ledger: SwapLedger;
  /** The tick at the end of each hour that this run counted, where its logs tell. */
  closingTicks: HourlyTick[];
};

function recordSegment(
  activity: PoolActivity,
  segment: HourSegment,
  totals: SwapTotals | undefined,
  pricing: Pricing,
): void {
  const values = totals ? getSwapValues(pricing, activity.pool, totals) : null;
  activity.ledger = appendSegment(activity.ledger, segment, values);

  const openingTick = activity.closingTicks.find(
    point => point.time === segment.hourStart,
  )?.tick;
  const tick = totals ? totals.lastTick : (openingTick ?? null);
  if (tick !== null) {
    activity.closingTicks.push({ time: segment.hourStart + HOUR_MS, tick });
  }
}

/**
 * Advances each pool's ledger from its cursor to the head block. A new
 * pool starts a day back. After a failed read, the ledgers keep the hours that
 * were completed, and the next run resumes from there.
 */
export async function countNewSwaps(
  { poolReader }: BackendContext,
  { network, head, hourBoundaries, previousState }: RefreshRun,
  pools: ValuedPool[],
  pricing: Pricing,
): Promise<PoolActivity[]> {
  const entries = keyBy(previousState.pools, entry => entry.poolAddress);
  const activities = pools.map<PoolActivity>(pool => ({
    pool,
    ledger: entries[pool.poolAddress]?.ledger ?? EMPTY_SWAP_LEDGER,
    closingTicks: [],
  }));
  const pricedActivities = activities.filter(
    ({ pool }) => findVolumeSide(pricing, pool) !== null,
  );
  // Newest cursor first, so that a slow backfill never delays the pools that are up to date.
  const cursors = uniq(
    pricedActivities.map(({ ledger }) => ledger.cursorBlock),
  ).sort((first, second) => second - first);
  const signal = AbortSignal.timeout(COUNTING_TIMEOUT_MS);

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
    logger.warn('Swap counting stopped early', error, { network });
  }
  return activities;
}
