import { getSqrtPriceAtTick } from './tickMath';
import type { TickRange } from './status';

export type TokenAmounts = { amount0: bigint; amount1: bigint };

function clampBigInt(value: bigint, minimum: bigint, maximum: bigint): bigint {
  if (value < minimum) {
    return minimum;
  }
  return value > maximum ? maximum : value;
}

/** Returns the raw amounts that withdrawing all liquidity would pay, rounded down as the pools do. */
export function getAmountsForLiquidity(
  { tickLower, tickUpper, liquidity }: TickRange & { liquidity: bigint },
  sqrtPriceX96: bigint,
): TokenAmounts {
  const lowerX96 = getSqrtPriceAtTick(tickLower);
  const upperX96 = getSqrtPriceAtTick(tickUpper);
  const currentX96 = clampBigInt(sqrtPriceX96, lowerX96, upperX96);
  return {
    amount0:
      ((liquidity << 96n) * (upperX96 - currentX96)) / upperX96 / currentX96,
    amount1: (liquidity * (currentX96 - lowerX96)) >> 96n,
  };
}
