import { formatDuration, formatTime } from './times';

const NOW = new Date(2027, 0, 5, 14, 5).getTime();

test.each([
  [-2000, '0 s'],
  [4900, '4 s'],
  [60_000, '1 min'],
  [3 * 3_600_000, '3 h'],
  [50 * 3_600_000, '2 d'],
])('formatDuration(%p) is %p', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 5, 9, 41), '09:41'],
  [new Date(2027, 0, 4, 23, 59), '4 Jan 23:59'],
  [new Date(2026, 11, 25, 8, 0), '25 Dec 2026 08:00'],
])('formatTime(%p) is %p', (date, expected) => {
  expect(formatTime(date.getTime(), NOW)).toBe(expected);
});
