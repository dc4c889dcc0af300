import { z } from 'zod';
import type { GetContext } from '../context';
import { listUserIds } from '../db/users';
import { reviewAccount } from '../services/wallets/reviewAccount';
import { defineTask, type Task } from '../taskQueue';

const USERS_PER_PAGE = 100;

export const reviewAccountPageTask: Task<{ afterUserId: string | null }> = {
  name: 'reviewAccountPage',
  payloadSchema: z.object({ afterUserId: z.string().nullable() }),
  options: {
    maxInstances: 1,
    memory: '512MiB',
    timeoutSeconds: 540,
    retryConfig: { maxAttempts: 3, minBackoffSeconds: 60 },
  },
  async run(context, { afterUserId }) {
    const userIds = await listUserIds(context.db, afterUserId, USERS_PER_PAGE);
    await Promise.all(userIds.map(userId => reviewAccount(context, userId)));
    const lastUserId = userIds.at(-1);
    if (lastUserId) {
      await context.taskQueue.enqueue(reviewAccountPageTask, {
        afterUserId: lastUserId,
      });
    }
  },
};

export function defineReviewAccountPage(getContext: GetContext) {
  return defineTask(getContext, reviewAccountPageTask);
}
