import type { PositionReading } from '../ports';
import {
  getAmountsForLiquidity,
  getPositionStatus,
  isEarningFees,
} from '../range';
import type {
  Exposure,
  PerformanceCheckpoint,
  PerformanceObservation,
  PerformanceTotals,
} from './checkpoint';
import { getEarnedFees, getEarnedRewards } from './earnings';

type ReadingTime = {
  time: number;
  /** The network's running total from getUnwatchedMs. */
  unwatchedMs: number;
};

const ZERO_EXPOSURE: Exposure = { durationMs: 0, amount0Ms: 0, amount1Ms: 0 };

const ZERO_TOTALS: PerformanceTotals = {
  watchedMs: 0,
  inRangeMs: 0,
  swapped0: 0,
  swapped1: 0,
  fees0: 0,
  fees1: 0,
  feeExposure: ZERO_EXPOSURE,
  rewards: 0,
  rewardExposure: ZERO_EXPOSURE,
};

function toObservation(
  reading: PositionReading,
  { time, unwatchedMs }: ReadingTime,
): PerformanceObservation {
  return {
    time,
    unwatchedMs,
    isInRange: getPositionStatus(reading, reading.currentTick) === 'in_range',
    earnsFees: isEarningFees(reading),
    liquidity: reading.liquidity.toString(),
    feeGrowthInside0X128: reading.feeGrowthInside0X128.toString(),
    feeGrowthInside1X128: reading.feeGrowthInside1X128.toString(),
    amount0: Number(reading.amount0),
    amount1: Number(reading.amount1),
    reward: reading.reward && {
      liquidity: reading.reward.liquidity.toString(),
      growthX128: reading.reward.growthX128.toString(),
    },
  };
}

function addExposure(
  exposure: Exposure,
  previous: PerformanceObservation,
  current: PerformanceObservation,
): Exposure {
  const durationMs =
    previous.liquidity === '0' ? 0 : current.time - previous.time;
  return {
    durationMs: exposure.durationMs + durationMs,
    amount0Ms: exposure.amount0Ms + previous.amount0 * durationMs,
    amount1Ms: exposure.amount1Ms + previous.amount1 * durationMs,
  };
}

/** A status change triggers a reading, so the previous status held for the watched part of the interval. */
function addWatchedTime(
  { totals, observation: previous }: PerformanceCheckpoint,
  current: PerformanceObservation,
): Pick<PerformanceTotals, 'watchedMs' | 'inRangeMs'> {
  const elapsedMs = current.time - previous.time;
  const unwatchedMs = Math.max(0, current.unwatchedMs - previous.unwatchedMs);
  const watchedMs =
    previous.liquidity === '0' ? 0 : Math.max(0, elapsedMs - unwatchedMs);
  return {
    watchedMs: totals.watchedMs + watchedMs,
    inRangeMs: totals.inRangeMs + (previous.isInRange ? watchedMs : 0),
  };
}

/** Unstaking erases the reward growth, so its interval is left out of both the rewards and their exposure. */
function addRewards(
  { totals, observation: previous }: PerformanceCheckpoint,
  current: PerformanceObservation,
): Pick<PerformanceTotals, 'rewards' | 'rewardExposure'> {
  const { rewards, rewardExposure } = totals;
  const earnedRewards = getEarnedRewards(previous, current);
  if (earnedRewards === null) {
    return { rewards, rewardExposure };
  }
  return {
    rewards: rewards + earnedRewards,
    rewardExposure: addExposure(rewardExposure, previous, current),
  };
}

function addInterval(
  checkpoint: PerformanceCheckpoint,
  reading: PositionReading,
  current: PerformanceObservation,
): PerformanceTotals {
  const { totals, observation: previous } = checkpoint;
  const unmodified = getAmountsForLiquidity(
    { ...reading, liquidity: BigInt(previous.liquidity) },
    reading.sqrtPriceX96,
  );
  return {
    ...addWatchedTime(checkpoint, current),
    ...addRewards(checkpoint, current),
    swapped0: totals.swapped0 + (Number(unmodified.amount0) - previous.amount0),
    swapped1: totals.swapped1 + (Number(unmodified.amount1) - previous.amount1),
    fees0: totals.fees0 + getEarnedFees(previous, reading, 0),
    fees1: totals.fees1 + getEarnedFees(previous, reading, 1),
    // Fee growth covers unwatched time too, so its exposure must as well.
    feeExposure: addExposure(totals.feeExposure, previous, current),
  };
}

/** Adds the interval since the last reading. Pass null for a position's first reading. */
export function advanceCheckpoint(
  checkpoint: PerformanceCheckpoint | null,
  reading: PositionReading,
  readingTime: ReadingTime,
): PerformanceCheckpoint {
  if (checkpoint && readingTime.time < checkpoint.observation.time) {
    return checkpoint;
  }
  const observation = toObservation(reading, readingTime);
  return {
    observation,
    totals: checkpoint
      ? addInterval(checkpoint, reading, observation)
      : ZERO_TOTALS,
    rewardToken: reading.reward?.token ?? checkpoint?.rewardToken ?? null,
  };
}
