import { formatTokenUnits } from './formatTokenUnits';

test.each([
  [0n, 18, '0'],
  [1n, 8, '0.00000001'],
  [100_000_000n, 6, '100'],
  [1200n, 0, '1200'],
  [123_456_789_012_345_678n, 6, '123456789012.345678'],
  [1n, null, null],
])('%s raw units with %s decimals are %s', (rawAmount, decimals, expected) => {
  expect(formatTokenUnits(rawAmount, decimals)).toBe(expected);
});
