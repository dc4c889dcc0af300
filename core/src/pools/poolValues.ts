import { isNotNil, sum } from 'es-toolkit';
import { findListedToken, type Token } from '../networks';
import { isPriceReliable } from '../range';
import type { Pricing } from './derivePricing';
import type { PoolSnapshot, SwapTotals } from './PoolReader';
import { getUsdValue } from './tokenPrices';

/** Anyone can mint an unlisted token, so it counts for at most this multiple of the depth that priced it. */
const MAX_UNLISTED_VALUE_PER_DEPTH = 20;

/** Below this TVL, an APR is a division by dust. */
const MIN_APR_TVL_USD = 1;

const DAYS_PER_YEAR = 365;

export type SwapValues = { volumeUsd: number; feesUsd: number };

function getReserveUsd(
  pricing: Pricing,
  token: Token,
  reserve: bigint,
): number | null {
  const valueUsd = getUsdValue(pricing.prices, token, reserve);
  if (valueUsd === null || findListedToken(pricing.network, token.address)) {
    return valueUsd;
  }
  const depthUsd = pricing.depthsUsd.get(token.address) ?? 0;
  return Math.min(valueUsd, depthUsd * MAX_UNLISTED_VALUE_PER_DEPTH);
}

/** Sums the priced sides. Returns null for a drained pool, and when neither side is priced. */
export function getTvlUsd(pricing: Pricing, pool: PoolSnapshot): number | null {
  const valuesUsd = [
    getReserveUsd(pricing, pool.token0, pool.reserve0),
    getReserveUsd(pricing, pool.token1, pool.reserve1),
  ].filter(isNotNil);
  return isPriceReliable(pool) && valuesUsd.length > 0 ? sum(valuesUsd) : null;
}

/** Stablecoins rank highest, then the other listed tokens, then unlisted ones, then unpriced ones. */
function getTrustRank({ network, prices }: Pricing, token: Token): number {
  if (!prices.has(token.address)) {
    return 0;
  }
  const listedToken = findListedToken(network, token.address);
  if (!listedToken) {
    return 1;
  }
  return listedToken.kind === 'stablecoin' ? 3 : 2;
}

/** Values swaps on the more trusted side. Returns null when neither side is priced. */
export function getSwapValues(
  pricing: Pricing,
  pool: PoolSnapshot,
  totals: SwapTotals,
): SwapValues | null {
  const side =
    getTrustRank(pricing, pool.token0) >= getTrustRank(pricing, pool.token1)
      ? 'token0'
      : 'token1';
  const unitValueUsd = getUsdValue(pricing.prices, pool[side], 1);
  if (unitValueUsd === null) {
    return null;
  }
  return {
    volumeUsd: totals[side].volume * unitValueUsd,
    feesUsd: totals[side].providerFees * unitValueUsd,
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
