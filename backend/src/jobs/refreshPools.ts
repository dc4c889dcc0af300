import { NETWORK_IDS } from '@rangebell/core';
import { onSchedule } from 'firebase-functions/scheduler';
import type { GetContext } from '../context';
import {
  POOL_REFRESH_PERIOD_MINUTES,
  refreshNetworkPoolsTask,
} from '../tasks/refreshNetworkPools';

/** Enqueues one task per network, so that a slow network delays no other. */
export function defineRefreshPools(getContext: GetContext) {
  const schedule = `*/${POOL_REFRESH_PERIOD_MINUTES} * * * *`;
  return onSchedule({ schedule, maxInstances: 1 }, async () => {
    const { taskQueue, getNow } = getContext();
    const scheduledAt = getNow();
    await Promise.all(
      NETWORK_IDS.map(network =>
        taskQueue.enqueue(refreshNetworkPoolsTask, { network, scheduledAt }),
      ),
    );
  });
}
