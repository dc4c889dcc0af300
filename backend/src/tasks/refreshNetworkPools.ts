import { MINUTE_MS, NETWORK_IDS, networkIdSchema } from '@rangebell/core';
import { logger } from 'firebase-functions/logger';
import { z } from 'zod';
import type { GetContext } from '../context';
import { dropOlderThan } from '../services/checks/periods';
import { refreshNetworkPools } from '../services/pools/refreshNetworkPools';
import { defineTask, type Task } from '../taskQueue';

export const POOL_REFRESH_PERIOD_MINUTES = 15;

const payloadSchema = z.object({
  network: networkIdSchema,
  scheduledAt: z.number(),
});

export const refreshNetworkPoolsTask: Task<z.output<typeof payloadSchema>> = {
  name: 'refreshNetworkPools',
  payloadSchema,
  options: {
    memory: '512MiB',
    concurrency: 1,
    maxInstances: NETWORK_IDS.length,
    timeoutSeconds: 720,
    // The next scheduled run resumes from the stored cursors.
    retryConfig: { maxAttempts: 1 },
  },
  run: dropOlderThan(
    POOL_REFRESH_PERIOD_MINUTES * MINUTE_MS,
    async (context, { network }) => {
      const startedAt = context.getNow();
      const counts = await refreshNetworkPools(context, network);
      const durationMs = context.getNow() - startedAt;
      logger.info('Pools refreshed', { network, ...counts, durationMs });
    },
  ),
};

export function defineRefreshNetworkPools(getContext: GetContext) {
  return defineTask(getContext, refreshNetworkPoolsTask);
}
