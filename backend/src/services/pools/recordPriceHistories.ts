import {
  getHourStart,
  getPoolId,
  isPriceReliable,
  type HourlyTick,
  type PoolReading,
} from '@rangebell/core';
import type { BackendContext } from '../../context';
import { appendPricePoints } from '../../db/priceHistories';
import type { PoolActivity } from './countNewSwaps';
import type { RefreshRun } from './startRefreshRun';

/** Stores the closing ticks that logs gave and, on the first run of each hour, every pool's current tick. */
export async function recordPriceHistories(
  { db }: BackendContext,
  { network, head, previousState }: RefreshRun,
  activities: PoolActivity[],
  trackedPools: PoolReading[],
): Promise<void> {
  const hourStart = getHourStart(head.time);
  const pointsByPoolId = new Map<string, HourlyTick[]>();
  const addPoint = (pool: PoolReading, point: HourlyTick) => {
    const poolId = getPoolId(network, pool.poolAddress);
    pointsByPoolId.set(poolId, [...(pointsByPoolId.get(poolId) ?? []), point]);
  };

  for (const { pool, closingTicks } of activities) {
    for (const [time, tick] of closingTicks) {
      if (time <= hourStart && tick !== null) {
        addPoint(pool, { time, tick });
      }
    }
  }
  if (previousState.hourBoundaries.at(-1)?.hourStart !== hourStart) {
    [...activities.map(({ pool }) => pool), ...trackedPools]
      .filter(isPriceReliable)
      .forEach(pool =>
        addPoint(pool, { time: hourStart, tick: pool.currentTick }),
      );
  }
  await appendPricePoints(db, pointsByPoolId, head.time);
}
