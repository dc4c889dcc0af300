import { MAX_TICK } from './tickMath';

/** A swap that drains a pool stops within this distance of the tick limit. */
const DRAINED_MARGIN_TICKS = 1000;

/** Without active liquidity, a swap can move the tick anywhere at no cost. */
export function isPriceReliable(pool: {
  currentTick: number;
  activeLiquidity: bigint;
}): boolean {
  return (
    pool.activeLiquidity > 0n &&
    Math.abs(pool.currentTick) < MAX_TICK - DRAINED_MARGIN_TICKS
  );
}
