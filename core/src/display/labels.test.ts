import { formatFeeTier } from './labels';

test.each([
  [25, '0.0025%'],
  [550, '0.055%'],
  [3000, '0.3%'],
  [10_000, '1%'],
])('a fee of %i pips reads %s', (feePips, expected) => {
  expect(formatFeeTier({ feePips, dynamicFee: false })).toBe(expected);
});

test('the dynamic fee flag is never shown as a rate', () => {
  expect(formatFeeTier({ feePips: 8388608, dynamicFee: true })).toBe('Dynamic');
});
