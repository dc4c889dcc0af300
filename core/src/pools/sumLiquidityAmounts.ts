import type { PoolReading } from '../ports';
import {
  getAmountsForLiquidity,
  type TickRange,
  type TokenAmounts,
} from '../range';

type LiquidityChange = { tick: number; liquidityNet: bigint };

/** Sums the tokens that a pool's liquidity holds in tickWindow. changes lists every initialized tick in it, ascending. */
export function sumLiquidityAmounts(
  pool: Pick<PoolReading, 'currentTick' | 'sqrtPriceX96' | 'activeLiquidity'>,
  tickWindow: TickRange,
  changes: LiquidityChange[],
): TokenAmounts {
  // Positions can start below the window, so its first liquidity is derived from the active liquidity.
  let liquidity = changes
    .filter(change => change.tick <= pool.currentTick)
    .reduce(
      (total, change) => total - change.liquidityNet,
      pool.activeLiquidity,
    );
  let tickLower = tickWindow.tickLower;

  const totals = { amount0: 0n, amount1: 0n };
  const windowEnd = { tick: tickWindow.tickUpper, liquidityNet: 0n };
  for (const { tick, liquidityNet } of [...changes, windowEnd]) {
    const amounts = getAmountsForLiquidity(
      { tickLower, tickUpper: tick, liquidity },
      pool.sqrtPriceX96,
    );
    totals.amount0 += amounts.amount0;
    totals.amount1 += amounts.amount1;
    liquidity += liquidityNet;
    tickLower = tick;
  }
  return totals;
}
