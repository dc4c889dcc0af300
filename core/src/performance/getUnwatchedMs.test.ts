import { HOUR_MS, MINUTE_MS } from '../durations';
import { getUnwatchedMs } from './getUnwatchedMs';

const lastCheck = { checkedAt: 0, unwatchedMs: HOUR_MS };

test('starts at zero before the first check', () => {
  expect(getUnwatchedMs(null, HOUR_MS)).toBe(0);
});

test('tolerates two missed checks', () => {
  expect(getUnwatchedMs(lastCheck, 15 * MINUTE_MS)).toBe(HOUR_MS);
});

test('adds the whole of a longer gap', () => {
  expect(getUnwatchedMs(lastCheck, 2 * HOUR_MS)).toBe(3 * HOUR_MS);
});
