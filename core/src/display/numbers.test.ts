import { formatCompact, formatCount, formatPercent } from './numbers';

test.each([
  [1234, '1.2K'],
  [999_949, '999.9K'],
  [999_999, '1.0M'],
  [128_400_000, '128.4M'],
  [2.5e12, '2.5T'],
  [3.4e38, '3.4e38'],
])('formatCompact(%p) is %p', (value, expected) => {
  expect(formatCompact(value, 1)).toBe(expected);
});

test.each([
  [null, '—'],
  [0, '0%'],
  [1e-9, '<0.01%'],
  [0.0004, '0.04%'],
  [0.038, '3.8%'],
  [0.227, '22.7%'],
  [1, '100%'],
  [12.345, '1,235%'],
  [3.4e38, '3e40%'],
])('formatPercent(%p) is %p', (ratio, expected) => {
  expect(formatPercent(ratio)).toBe(expected);
});

test.each([
  [0, '0 positions'],
  [1, '1 position'],
  [5000, '5,000 positions'],
])('formatCount(%p) is %p', (count, expected) => {
  expect(formatCount(count, 'position')).toBe(expected);
});
