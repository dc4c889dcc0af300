import { getAmountsForLiquidity } from './amounts';
import { getSqrtPriceAtTick } from './tickMath';

const position = { tickLower: -200, tickUpper: 200, liquidity: 1_000_000n };

test.each([
  ['below the range', -5000, { amount0: 19_999n, amount1: 0n }],
  ['at the lower bound', -200, { amount0: 19_999n, amount1: 0n }],
  ['inside the range', 0, { amount0: 9949n, amount1: 9949n }],
  ['at the upper bound', 200, { amount0: 0n, amount1: 19_999n }],
  ['above the range', 5000, { amount0: 0n, amount1: 19_999n }],
])('amounts %s are rounded down', (_, tick, expectedAmounts) => {
  expect(getAmountsForLiquidity(position, getSqrtPriceAtTick(tick))).toEqual(
    expectedAmounts,
  );
});
