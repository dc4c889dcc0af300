import { buildPoolSnapshot } from '../../../test/fixtures/poolSnapshot';
import { addSwapToTotals } from './addSwapToTotals';
import type { Swap } from './swapLogs';

const pool = buildPoolSnapshot({
  feePips: 10_000,
  protocolFees: [
    { feeRatio: 0.25, inputPips: 0 },
    { feeRatio: 0, inputPips: 0 },
  ],
});
const swap: Swap = {
  amount0: 1000,
  amount1: -1980,
  activeLiquidity: 1n,
  currentTick: 7,
  feePips: null,
};

describe('addSwapToTotals', () => {
  it("expresses the fee in the output token at the swap's price", () => {
    expect(addSwapToTotals(undefined, pool, swap)).toMatchObject({
      token0: { volume: 1000, providerFees: 7.5 },
      token1: { volume: 1980, providerFees: 15 },
    });
  });

  it("applies the protocol fee of the swap's direction", () => {
    const totals = addSwapToTotals(undefined, pool, {
      ...swap,
      amount0: -990,
      amount1: 2000,
    });
    expect(totals.token1.providerFees).toBe(20);
  });

  it('stays finite when the fee takes the whole input', () => {
    const totals = addSwapToTotals(undefined, pool, {
      ...swap,
      amount1: 0,
      feePips: 1_000_000,
    });
    expect(totals.token1.providerFees).toBe(0);
  });

  it('has no last tick after a swap that drained the pool', () => {
    expect(
      addSwapToTotals(undefined, pool, { ...swap, activeLiquidity: 0n })
        .lastTick,
    ).toBeNull();
  });
});
