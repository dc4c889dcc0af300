import { REFRESH_INTERVAL_MS, SECOND_MS } from '@rangebell/core';
import { callFunction } from './callFunction';
import { getRetryAfterMs } from './errors';
import type { Session } from './firebase';

export const REFRESH_TIMEOUT_MS = 70 * SECOND_MS;

/**
 * Has the server reread every wallet; the results arrive through the listeners.
 * Returns the time of this refresh, or of the previous one when rate-limited.
 */
export async function requestRefresh(session: Session): Promise<number> {
  try {
    await callFunction(session, 'refreshPosition', {}, REFRESH_TIMEOUT_MS);
    return Date.now();
  } catch (error) {
    const retryAfterMs = getRetryAfterMs(error);
    if (retryAfterMs === null) {
      throw error;
    }
    return Date.now() + retryAfterMs - REFRESH_INTERVAL_MS;
  }
}
