import type { GetContext } from '../context';
import {
  dropOlderThan,
  THROTTLED_CHECK_PERIOD_MS,
} from '../services/checks/periods';
import {
  scanRequestSchema,
  scanWallet,
  type ScanRequest,
} from '../services/wallets/scanWallet';
import { defineTask, type Task } from '../taskQueue';
import { scanWalletTask } from './scanWallet';

/** A slow queue for wallets past the work budget, so that they cannot delay other users' scans. */
export const scanThrottledWalletTask: Task<ScanRequest> = {
  name: 'scanThrottledWallet',
  payloadSchema: scanRequestSchema,
  options: {
    ...scanWalletTask.options,
    maxInstances: 1,
    rateLimits: { maxConcurrentDispatches: 2, maxDispatchesPerSecond: 1 },
  },
  run: dropOlderThan(THROTTLED_CHECK_PERIOD_MS, scanWallet),
};

export function defineScanThrottledWallet(getContext: GetContext) {
  return defineTask(getContext, scanThrottledWalletTask);
}
