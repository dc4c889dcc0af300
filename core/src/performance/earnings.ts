import type { PositionReading } from '../ports';
import { getAccruedFees, isEarningFees } from '../range';
import type { PerformanceObservation } from './checkpoint';

function getIntervalEarnings(
  liquidity: bigint,
  startX128: bigint,
  endX128: bigint,
): bigint {
  // Emptying and refilling a range resets its ticks, which can rewind the counter.
  const hasRewound = BigInt.asIntN(256, endX128 - startX128) < 0n;
  return hasRewound ? 0n : getAccruedFees(liquidity, startX128, endX128);
}

/**
 * Returns the raw fees earned in one token between two readings. Fee growth is
 * unaffected by collects and withdrawn principal, and the growth saved at the
 * last modification separates the old liquidity's share from the new one's.
 */
export function getEarnedFees(
  previous: PerformanceObservation,
  reading: PositionReading,
  tokenIndex: 0 | 1,
): number {
  const previousX128 = BigInt(previous[`feeGrowthInside${tokenIndex}X128`]);
  const modifiedX128 = reading[`feeGrowthInside${tokenIndex}LastX128`];
  const currentX128 = reading[`feeGrowthInside${tokenIndex}X128`];
  const oldLiquidity = previous.earnsFees ? BigInt(previous.liquidity) : 0n;
  const newLiquidity = isEarningFees(reading) ? reading.liquidity : 0n;

  if (oldLiquidity === newLiquidity) {
    return Number(getIntervalEarnings(newLiquidity, previousX128, currentX128));
  }
  return Number(
    getIntervalEarnings(oldLiquidity, previousX128, modifiedX128) +
      getIntervalEarnings(newLiquidity, modifiedX128, currentX128),
  );
}

/** Returns the raw rewards earned between two readings, or null unless the position was staked at both. */
export function getEarnedRewards(
  previous: PerformanceObservation,
  current: PerformanceObservation,
): number | null {
  if (!previous.reward || !current.reward) {
    return null;
  }
  return Number(
    getIntervalEarnings(
      BigInt(previous.reward.liquidity),
      BigInt(previous.reward.growthX128),
      BigInt(current.reward.growthX128),
    ),
  );
}
