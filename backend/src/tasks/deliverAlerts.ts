import { logger } from 'firebase-functions/logger';
import { z } from 'zod';
import type { GetContext } from '../context';
import { describeError } from '../describeError';
import { deliverAlerts } from '../services/alerts/deliverAlerts';
import { defineTask, type Task } from '../taskQueue';

export const deliverAlertsTask: Task<{ userIds: string[] }> = {
  name: 'deliverAlerts',
  payloadSchema: z.object({ userIds: z.array(z.string()) }),
  options: {
    maxInstances: 20,
    concurrency: 4,
    memory: '512MiB',
    timeoutSeconds: 180,
    // An outbox that was not delivered stays due, so the next pass retries it.
    retryConfig: { maxAttempts: 1 },
  },
  run: (context, { userIds }) =>
    Promise.all(
      userIds.map(userId =>
        deliverAlerts(context, userId).catch(error =>
          logger.error('Alert delivery failed', {
            error: describeError(error),
          }),
        ),
      ),
    ),
};

export function defineDeliverAlerts(getContext: GetContext) {
  return defineTask(getContext, deliverAlertsTask);
}
