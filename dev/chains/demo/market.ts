import {
  getAmountsForLiquidity,
  getSqrtPriceAtTick,
  type NetworkId,
  type TickRange,
  type Token,
} from '@rangebell/core';
import { describePool } from '../describePool';
import { getFullRange, getTickAtPrice } from '../ticks';
import { getListedToken } from '../tokens';
import type { LocalPool } from '../types';
import { getDemoPairPrice, getDemoPriceUsd } from './prices';
import { POOL_SEEDS } from './seeds';
import type { PoolSeed, PositionSeed, PriceRange } from './types';

const SAMPLE_LIQUIDITY = 10n ** 24n;
const FULL_RANGE_TVL_SHARE = 0.1;

/** A pool seed with its tokens and address resolved. */
export type Market = PoolSeed & {
  tokens: readonly [base: Token, quote: Token];
  pool: LocalPool;
};

export function getMarkets(network: NetworkId): Market[] {
  const resolveToken = (token: string | Token) =>
    typeof token === 'string' ? getListedToken(network, token) : token;

  return POOL_SEEDS[network].map(seed => {
    const [base, quote] = seed.pair;
    const tokens = [resolveToken(base), resolveToken(quote)] as const;
    return {
      ...seed,
      tokens,
      pool: describePool(network, { ...seed, tokens }),
    };
  });
}

export function getMarketTick({ tokens }: Market, hoursAgo = 0): number {
  return getTickAtPrice(tokens, getDemoPairPrice(tokens, hoursAgo));
}

export function getUsdPerRawUnit(token: Token): number {
  return getDemoPriceUsd(token) / 10 ** (token.decimals ?? 0);
}

function getTickRange(
  { tokens, pool: { tickSpacing } }: Market,
  range: PositionSeed['range'],
): TickRange {
  if (range === 'full') {
    return getFullRange(tickSpacing);
  }
  const ticks = range.map(
    price =>
      Math.round(getTickAtPrice(tokens, price) / tickSpacing) * tickSpacing,
  );
  return { tickLower: Math.min(...ticks), tickUpper: Math.max(...ticks) };
}

/** Returns the ticks and liquidity of a deposit that is worth valueUsd at the market's final price. */
export function sizeDeposit(
  market: Market,
  { range, valueUsd }: Pick<PositionSeed, 'range' | 'valueUsd'>,
): TickRange & { liquidity: bigint } {
  const tickRange = getTickRange(market, range);
  const { amount0, amount1 } = getAmountsForLiquidity(
    { ...tickRange, liquidity: SAMPLE_LIQUIDITY },
    getSqrtPriceAtTick(getMarketTick(market)),
  );
  const sampleUsd =
    Number(amount0) * getUsdPerRawUnit(market.pool.token0) +
    Number(amount1) * getUsdPerRawUnit(market.pool.token1);
  const liquidity = (Number(SAMPLE_LIQUIDITY) * valueUsd) / sampleUsd;
  return { ...tickRange, liquidity: BigInt(Math.round(liquidity)) };
}

/** Most liquidity sits near the price, as in real pools. The rest keeps every price tradable. */
export function getBackgroundDeposits(market: Market) {
  const price = getDemoPairPrice(market.tokens);
  const isStablePair = market.tokens.every(
    token => getDemoPriceUsd(token) === 1,
  );
  const widthFactor = isStablePair ? 1.005 : 1.25;
  const range: PriceRange = [price / widthFactor, price * widthFactor];
  const fullRangeUsd = market.tvlUsd * FULL_RANGE_TVL_SHARE;
  return {
    concentrated: sizeDeposit(market, {
      range,
      valueUsd: market.tvlUsd - fullRangeUsd,
    }),
    fullRange: sizeDeposit(market, { range: 'full', valueUsd: fullRangeUsd }),
  };
}
