import { MINUTE_MS } from '@rangebell/core';
import type { GetContext } from '../context';
import { retryWalletScan } from '../services/wallets/retryWalletScan';
import { defineCallable } from './defineCallable';

export function defineRetryWalletScan(getContext: GetContext) {
  return defineCallable(getContext, {
    name: 'retryWalletScan',
    rateLimit: { maxCalls: 20, windowMs: MINUTE_MS },
    options: { memory: '512MiB' },
    async handle(context, userId, { walletId }) {
      await retryWalletScan(context, { userId, address: walletId });
      return null;
    },
  });
}
