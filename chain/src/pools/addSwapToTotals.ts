import {
  isPriceReliable,
  type PoolSnapshot,
  type SwapAmounts,
  type SwapTotals,
} from '@rangebell/core';
import { PIPS_PER_UNIT } from './readProtocolFees';
import type { Swap } from './swapLogs';

const NO_AMOUNTS: SwapAmounts = { volume: 0, providerFees: 0 };

export function addSwapToTotals(
  totals: SwapTotals | undefined,
  pool: PoolSnapshot,
  swap: Swap,
): SwapTotals {
  const { feeRatio, inputPips } = pool.protocolFees[swap.amount0 > 0 ? 0 : 1];
  const totalPips = swap.feePips ?? pool.feePips;
  const providerPips = Math.max(totalPips - inputPips, 0) * (1 - feeRatio);

  function addAmount(
    { volume, providerFees }: SwapAmounts,
    signedAmount: number,
  ): SwapAmounts {
    const amount = Math.abs(signedAmount);
    // Fees are a share of the input, and the output is worth the input less the fee.
    const basePips =
      signedAmount < 0 ? PIPS_PER_UNIT - totalPips : PIPS_PER_UNIT;
    return {
      volume: volume + amount,
      providerFees: providerFees + (amount * providerPips) / basePips,
    };
  }

  return {
    token0: addAmount(totals?.token0 ?? NO_AMOUNTS, swap.amount0),
    token1: addAmount(totals?.token1 ?? NO_AMOUNTS, swap.amount1),
    lastTick: isPriceReliable(swap) ? swap.currentTick : null,
  };
}
