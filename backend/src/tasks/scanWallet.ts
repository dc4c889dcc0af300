import { CHECK_PERIOD_MS } from '@rangebell/core';
import type { GetContext } from '../context';
import { dropOlderThan } from '../services/checks/periods';
import {
  scanRequestSchema,
  scanWallet,
  type ScanRequest,
} from '../services/wallets/scanWallet';
import { defineTask, type Task } from '../taskQueue';

export const scanWalletTask: Task<ScanRequest> = {
  name: 'scanWallet',
  payloadSchema: scanRequestSchema,
  options: {
    maxInstances: 20,
    concurrency: 2,
    memory: '2GiB',
    timeoutSeconds: 540,
    rateLimits: { maxConcurrentDispatches: 40 },
    retryConfig: { maxAttempts: 3, minBackoffSeconds: 10 },
  },
  run: dropOlderThan(CHECK_PERIOD_MS, scanWallet),
};

export function defineScanWallet(getContext: GetContext) {
  return defineTask(getContext, scanWalletTask);
}
