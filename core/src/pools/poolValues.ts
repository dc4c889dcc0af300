import { isNotNil, sum } from 'es-toolkit';
import { findListedToken, type Token } from '../networks';
import { isPriceReliable } from '../range';
import type { Pricing } from './derivePricing';
import type { PoolSnapshot, SwapTotals } from './PoolReader';
import { getUsdValue } from './tokenPrices';

/** Below this TVL, an APR is a division by dust. */
const MIN_APR_TVL_USD = 1;

const DAYS_PER_YEAR = 365;

const POOL_SIDES = ['token0', 'token1'] as const;
type PoolSide = (typeof POOL_SIDES)[number];

export type SwapValues = { volumeUsd: number; feesUsd: number };

function getReserveUsd(
  pricing: Pricing,
  token: Token,
  reserve: bigint,
): number | null {
  const valueUsd = getUsdValue(pricing.prices, token, reserve);
  const countedRatio = pricing.countedReserveRatios.get(token.address) ?? 1;
  return valueUsd === null ? null : valueUsd * countedRatio;
}

/** Sums the priced sides. Returns null for a drained pool, and when neither side is priced. */
export function getTvlUsd(pricing: Pricing, pool: PoolSnapshot): number | null {
  const valuesUsd = [
    getReserveUsd(pricing, pool.token0, pool.reserve0),
    getReserveUsd(pricing, pool.token1, pool.reserve1),
  ].filter(isNotNil);
  return isPriceReliable(pool) && valuesUsd.length > 0 ? sum(valuesUsd) : null;
}

/**
 * Returns the side on which swaps are valued: a stablecoin, else another listed token.
 * Returns null without one, because an unlisted token's minter can trade any amount for free.
 */
export function findVolumeSide(
  { network, prices }: Pricing,
  pool: PoolSnapshot,
): PoolSide | null {
  const getKind = (side: PoolSide) =>
    findListedToken(network, pool[side].address)?.kind;
  const sides = POOL_SIDES.filter(
    side => getKind(side) && prices.has(pool[side].address),
  );
  return sides.find(side => getKind(side) === 'stablecoin') ?? sides[0] ?? null;
}

/** Returns null when findVolumeSide does. */
export function getSwapValues(
  pricing: Pricing,
  pool: PoolSnapshot,
  totals: SwapTotals,
): SwapValues | null {
  const side = findVolumeSide(pricing, pool);
  const unitValueUsd = side && getUsdValue(pricing.prices, pool[side], 1);
  if (side === null || unitValueUsd === null) {
    return null;
  }
  const { volume, providerFees } = totals[side];
  return {
    volumeUsd: volume * unitValueUsd,
    // At a fee near 100%, fees paid in the other token are up to a million times the output.
    feesUsd: Math.min(providerFees, volume) * unitValueUsd,
  };
}

export function getFeeApr(
  fees24hUsd: number | null,
  tvlUsd: number | null,
): number | null {
  if (fees24hUsd === null || tvlUsd === null || tvlUsd < MIN_APR_TVL_USD) {
    return null;
  }
  return (fees24hUsd * DAYS_PER_YEAR) / tvlUsd;
}
