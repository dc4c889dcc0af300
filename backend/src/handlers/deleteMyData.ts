import { MINUTE_MS } from '@rangebell/core';
import type { GetContext } from '../context';
import { deleteAccount } from '../services/account/deleteAccount';
import { defineCallable } from './defineCallable';

export function defineDeleteMyData(getContext: GetContext) {
  return defineCallable(getContext, {
    name: 'deleteMyData',
    rateLimit: { maxCalls: 5, windowMs: MINUTE_MS },
    options: { timeoutSeconds: 540 },
    allowDeletedAccount: true,
    handle: async (context, userId) => {
      await deleteAccount(context, userId);
      return null;
    },
  });
}
