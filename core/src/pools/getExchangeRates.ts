import type { Address } from '../networks';
import { isPriceReliable } from '../range';
import { NEAR_PRICE_TICKS, type PoolSnapshot } from './PoolReader';

/** The share of a full-range position's tokens that is near the price: 4.9%. */
const FULL_RANGE_NEAR_PRICE_RATIO = 1 - 1.0001 ** (-NEAR_PRICE_TICKS / 2);

/** One direction of a pool. price and depth are in whole quote tokens. */
export type ExchangeRate = {
  baseAddress: Address;
  quoteAddress: Address;
  price: number;
  depth: number;
};

/** Returns both directions, or none when the pool has no market price. */
export function getExchangeRates(pool: PoolSnapshot): ExchangeRate[] {
  const { token0, token1, nearPriceReserves } = pool;
  if (
    nearPriceReserves === null ||
    token0.decimals === null ||
    token1.decimals === null ||
    !isPriceReliable(pool)
  ) {
    return [];
  }
  const rawPrice = (Number(pool.sqrtPriceX96) / 2 ** 96) ** 2;
  const price = rawPrice * 10 ** (token0.decimals - token1.decimals);
  const getSmallerSide = (amount0: bigint, amount1: bigint) =>
    Math.min(Number(amount0) * rawPrice, Number(amount1));

  // A wrong price costs its creator nothing unless both sides offer tokens near it.
  const rawDepth1 = Math.min(
    getSmallerSide(pool.reserve0, pool.reserve1),
    getSmallerSide(nearPriceReserves.amount0, nearPriceReserves.amount1) /
      FULL_RANGE_NEAR_PRICE_RATIO,
  );
  const depth1 = rawDepth1 / 10 ** token1.decimals;
  return [
    {
      baseAddress: token0.address,
      quoteAddress: token1.address,
      price,
      depth: depth1,
    },
    {
      baseAddress: token1.address,
      quoteAddress: token0.address,
      price: 1 / price,
      depth: depth1 / price,
    },
  ];
}
