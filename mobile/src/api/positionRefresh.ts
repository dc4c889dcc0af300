import {
  REFRESH_INTERVAL_MS,
  SECOND_MS,
  type NetworkId,
} from '@rangebell/core';
import { callFunction } from './callFunction';
import { getRetryAfterMs } from './errors';
import type { Session } from './firebase';

export const REFRESH_TIMEOUT_MS = 70 * SECOND_MS;

type RefreshResult = {
  refreshedAt: number;
  failedNetworks: NetworkId[];
};

/** Has the server reread every wallet. The new figures arrive through the positions listener. */
export async function requestRefresh(session: Session): Promise<RefreshResult> {
  try {
    const { failedNetworks } = await callFunction(
      session,
      'refreshPosition',
      {},
      REFRESH_TIMEOUT_MS,
    );
    return { refreshedAt: Date.now(), failedNetworks };
  } catch (error) {
    const retryAfterMs = getRetryAfterMs(error);
    if (retryAfterMs === null || retryAfterMs > REFRESH_INTERVAL_MS) {
      throw error;
    }
    // The remaining wait gives the time of the refresh that started the interval.
    return {
      refreshedAt: Date.now() + retryAfterMs - REFRESH_INTERVAL_MS,
      failedNetworks: [],
    };
  }
}
