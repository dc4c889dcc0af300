import { CHECK_PERIOD_MS } from '@rangebell/core';
import { z } from 'zod';
import type { GetContext } from '../context';
import { walletKeySchema } from '../db/wallets';
import { checkLargeWallet } from '../services/checks/checkLargeWallet';
import { dropOlderThan } from '../services/checks/periods';
import { defineTask, type Task } from '../taskQueue';

const payloadSchema = walletKeySchema.extend({ scheduledAt: z.number() });
type Payload = z.output<typeof payloadSchema>;

export const checkLargeWalletTask: Task<Payload> = {
  name: 'checkLargeWallet',
  payloadSchema,
  options: {
    maxInstances: 20,
    concurrency: 1,
    memory: '1GiB',
    timeoutSeconds: 120,
    rateLimits: { maxConcurrentDispatches: 20 },
    retryConfig: { maxAttempts: 2, minBackoffSeconds: 10 },
  },
  run: dropOlderThan<Payload>(CHECK_PERIOD_MS, checkLargeWallet),
};

export function defineCheckLargeWallet(getContext: GetContext) {
  return defineTask(getContext, checkLargeWalletTask);
}
