import fc from 'fast-check';
import { formatTokenUnits } from '../tokens';
import {
  formatTokenAmount,
  formatUsd,
  formatUsdChange,
  formatUsdCompact,
  formatUsdRounded,
} from './amounts';

const tokenAmountArbitrary = fc
  .tuple(
    fc.bigInt({ min: 1n, max: 999_999_999n }),
    fc.bigInt({ min: 0n, max: 60n }),
    fc.integer({ min: 0, max: 36 }),
  )
  .map(([mantissa, exponent, decimals]) =>
    formatTokenUnits(mantissa * 10n ** exponent, decimals),
  );

test.each([
  formatUsd,
  formatUsdRounded,
  formatUsdCompact,
  formatUsdChange,
  formatTokenAmount,
])('%p shows an unknown amount as a dash', format => {
  expect(format(null)).toBe('—');
});

test.each([
  [0, '$0'],
  [0.004, '<$0.01'],
  [184_320.554, '$184,320.55'],
  [912_345_678.9, '$912,345,679'],
  [1.5e12, '$1.50T'],
])('formatUsd(%p) is %p', (value, expected) => {
  expect(formatUsd(value)).toBe(expected);
});

test.each([
  [0.4, '$0.40'],
  [18_240.12, '$18,240'],
  [12_345_678, '$12.35M'],
])('formatUsdRounded(%p) is %p', (value, expected) => {
  expect(formatUsdRounded(value)).toBe(expected);
});

test.each([
  [500, '$500'],
  [128_400_000, '$128.4M'],
])('formatUsdCompact(%p) is %p', (value, expected) => {
  expect(formatUsdCompact(value)).toBe(expected);
});

test.each([
  [-212.4, '−$212'],
  [3.2, '+$3.20'],
  [0, '$0'],
])('formatUsdChange(%p) is %p', (value, expected) => {
  expect(formatUsdChange(value)).toBe(expected);
});

test.each([
  ['0', '0'],
  ['0.00000001', '1.00e-8'],
  ['0.0000012345', '0.000001234'],
  ['0.034212', '0.03421'],
  ['4.5', '4.5'],
  ['500', '500'],
  ['18240.1234', '18,240.12'],
  ['123456789012.345678', '123.46B'],
])('formatTokenAmount(%p) is %p', (amount, expected) => {
  expect(formatTokenAmount(amount)).toBe(expected);
});

test('no non-zero token amount shows as zero', () => {
  fc.assert(
    fc.property(tokenAmountArbitrary, amount => {
      expect(formatTokenAmount(amount)).toMatch(/^[0.,]*[1-9]/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('every token amount fits in 12 characters', () => {
  fc.assert(
    fc.property(tokenAmountArbitrary, amount => {
      expect(formatTokenAmount(amount).length).toBeLessThanOrEqual(12);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
