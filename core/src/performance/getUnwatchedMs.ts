import { MINUTE_MS } from '../durations';

/** Three check periods. A longer gap between successful checks is an outage. */
const MAX_WATCHED_GAP_MS = 15 * MINUTE_MS;

/** Returns a network's running total of outage time at `time`. Each successful check stores it. */
export function getUnwatchedMs(
  lastCheck: { checkedAt: number; unwatchedMs: number } | null,
  time: number,
): number {
  if (!lastCheck) {
    return 0;
  }
  const gapMs = time - lastCheck.checkedAt;
  return lastCheck.unwatchedMs + (gapMs > MAX_WATCHED_GAP_MS ? gapMs : 0);
}
