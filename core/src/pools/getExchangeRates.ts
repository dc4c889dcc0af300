import type { Address } from '../networks';
import { isPriceReliable } from '../range';
import type { PoolSnapshot } from './PoolReader';

/** One direction of a pool. price and depth are in whole quote tokens. */
export type ExchangeRate = {
  baseAddress: Address;
  quoteAddress: Address;
  price: number;
  depth: number;
};

/** Returns both directions, or none when the pool has no market price. */
export function getExchangeRates(pool: PoolSnapshot): ExchangeRate[] {
  const { token0, token1 } = pool;
  if (
    token0.decimals === null ||
    token1.decimals === null ||
    !isPriceReliable(pool)
  ) {
    return [];
  }
  const sqrtPrice = Number(pool.sqrtPriceX96) / 2 ** 96;
  const price = sqrtPrice ** 2 * 10 ** (token0.decimals - token1.decimals);
  // A one-sided deposit can rest at a wrong price without risk, so the smaller side counts.
  // Reserves far from the price do not support it, so the virtual reserve caps both.
  const rawDepth1 = Math.min(
    Number(pool.reserve0) * sqrtPrice ** 2,
    Number(pool.reserve1),
    Number(pool.activeLiquidity) * sqrtPrice,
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
