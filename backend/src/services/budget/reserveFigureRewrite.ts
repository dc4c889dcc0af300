import { REFRESH_INTERVAL_MS } from '@rangebell/core';
import type { BackendContext } from '../../context';
import type { WatchRecord } from '../../db/watchRecords';
import { consumeRateLimit } from '../account/consumeRateLimit';

/** Limits an account's refreshes to an average of 10 position writes a second. */
const INTERVAL_PER_POSITION_MS = 100;

/** Returns whether this refresh may rewrite the figures of unchanged positions. */
export async function reserveFigureRewrite(
  context: BackendContext,
  userId: string,
  records: WatchRecord[],
): Promise<boolean> {
  const activeEntries = records
    .flatMap(record => Object.values(record.networks))
    .flatMap(watch => watch.entries)
    .filter(entry => !entry.archived);
  const windowMs = activeEntries.length * INTERVAL_PER_POSITION_MS;
  if (windowMs <= REFRESH_INTERVAL_MS) {
    return true;
  }
  const { retryAfterMs } = await consumeRateLimit(
    context,
    userId,
    'rewriteFigures',
    { maxCalls: 1, windowMs },
  );
  return retryAfterMs === 0;
}
