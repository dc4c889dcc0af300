import { MAX_TICK, type TickRange, type Token } from '@rangebell/core';

export function getFullRange(tickSpacing: number): TickRange {
  const tickUpper = MAX_TICK - (MAX_TICK % tickSpacing);
  return { tickLower: -tickUpper, tickUpper };
}

/** Returns the pool tick at which one whole `base` costs `price` whole `quote`, whichever of them is token0. */
export function getTickAtPrice(
  [base, quote]: readonly [Token, Token],
  price: number,
): number {
  const rawPrice = price * 10 ** ((quote.decimals ?? 0) - (base.decimals ?? 0));
  const token1PerToken0 =
    base.address < quote.address ? rawPrice : 1 / rawPrice;
  return Math.round(Math.log(token1PerToken0) / Math.log(1.0001));
}
