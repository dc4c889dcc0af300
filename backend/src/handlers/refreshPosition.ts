import { REFRESH_INTERVAL_MS } from '@rangebell/core';
import type { GetContext } from '../context';
import { refreshWallets } from '../services/wallets/refreshWallets';
import { defineCallable } from './defineCallable';

export function defineRefreshPosition(getContext: GetContext) {
  return defineCallable(getContext, {
    name: 'refreshPosition',
    rateLimit: { maxCalls: 1, windowMs: REFRESH_INTERVAL_MS },
    options: {
      maxInstances: 20,
      concurrency: 20,
      memory: '1GiB',
      timeoutSeconds: 120,
    },
    handle: refreshWallets,
  });
}
