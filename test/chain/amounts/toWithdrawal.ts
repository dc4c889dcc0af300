import type { PositionReading } from '@rangebell/core';

/** Returns a reading's figures in the shape that simulateWithdrawal returns. */
export function toWithdrawal(reading: PositionReading) {
  return {
    amount0: reading.amount0,
    amount1: reading.amount1,
    fees0: reading.feesUncollected0,
    fees1: reading.feesUncollected1,
    reward: reading.reward?.amount ?? null,
  };
}
