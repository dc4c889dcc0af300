import { getAccruedFees, getFeeGrowthInside } from './fees';

const Q128 = 2n ** 128n;
const Q256 = 2n ** 256n;
const range = { tickLower: -10, tickUpper: 10 };

test.each([
  ['below the range', -11, 20n],
  ['at the lower bound', -10, 60n],
  ['at the upper bound, where it wraps', 10, Q256 - 20n],
])('fee growth inside with the tick %s', (_, currentTick, expectedGrowth) => {
  const counters = {
    globalX128: 100n,
    lowerOutsideX128: 30n,
    upperOutsideX128: 10n,
  };

  expect(getFeeGrowthInside(range, currentTick, counters)).toBe(expectedGrowth);
});

test('fees stay exact when the counter wraps around', () => {
  expect(getAccruedFees(1_000_000n, Q256 - 2n * Q128, 3n * Q128)).toBe(
    5_000_000n,
  );
});

test('fees are rounded down', () => {
  expect(getAccruedFees(3n, 0n, Q128 / 2n)).toBe(1n);
});
