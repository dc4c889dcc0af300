import type { PositionPerformance } from '../documents';
import { DAY_MS, HOUR_MS } from '../durations';
import type { Token } from '../networks';
import type { Exposure, PerformanceCheckpoint } from './checkpoint';

const MIN_HISTORY_MS = HOUR_MS;
const YEAR_MS = 365 * DAY_MS;

/** Returns null when the token is unpriced. */
type GetUsdValue = (token: Token, rawAmount: bigint) => number | null;

/** USD per raw unit. */
type UnitPrices = { price0: number; price1: number };

function getApr(
  incomeUsd: number | null,
  exposure: Exposure,
  { price0, price1 }: UnitPrices,
): number | null {
  const capitalUsdMs =
    exposure.amount0Ms * price0 + exposure.amount1Ms * price1;
  const hasHistory = exposure.durationMs >= MIN_HISTORY_MS && capitalUsdMs > 0;
  return incomeUsd !== null && hasHistory
    ? (incomeUsd * YEAR_MS) / capitalUsdMs
    : null;
}

function getRewardsUsd(
  { totals, rewardToken }: PerformanceCheckpoint,
  getUsdValue: GetUsdValue,
): number | null {
  return rewardToken && totals.rewards > 0
    ? getUsdValue(rewardToken, BigInt(totals.rewards))
    : 0;
}

/** Values a checkpoint's totals at current prices. versusHoldingUsd includes fees and rewards. */
export function getPositionPerformance(
  checkpoint: PerformanceCheckpoint,
  pair: { token0: Token; token1: Token },
  getUsdValue: GetUsdValue,
): PositionPerformance {
  const { totals } = checkpoint;
  const hasHistory = totals.watchedMs >= MIN_HISTORY_MS;
  const timeInRangeRatio = hasHistory
    ? totals.inRangeMs / totals.watchedMs
    : null;
  const price0 = getUsdValue(pair.token0, 1n);
  const price1 = getUsdValue(pair.token1, 1n);
  if (!hasHistory || price0 === null || price1 === null) {
    return {
      feeApr: null,
      rewardApr: null,
      timeInRangeRatio,
      versusHoldingUsd: null,
    };
  }

  const feesUsd = totals.fees0 * price0 + totals.fees1 * price1;
  const swappedUsd = totals.swapped0 * price0 + totals.swapped1 * price1;
  const rewardsUsd = getRewardsUsd(checkpoint, getUsdValue);
  return {
    feeApr: getApr(feesUsd, totals.feeExposure, { price0, price1 }),
    rewardApr: getApr(rewardsUsd, totals.rewardExposure, { price0, price1 }),
    timeInRangeRatio,
    versusHoldingUsd:
      rewardsUsd === null ? null : swappedUsd + feesUsd + rewardsUsd,
  };
}
