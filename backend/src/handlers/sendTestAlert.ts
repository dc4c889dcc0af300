import { MINUTE_MS } from '@rangebell/core';
import type { GetContext } from '../context';
import { sendTestAlert } from '../services/alerts/sendTestAlert';
import { defineCallable } from './defineCallable';

export function defineSendTestAlert(getContext: GetContext) {
  return defineCallable(getContext, {
    name: 'sendTestAlert',
    rateLimit: { maxCalls: 3, windowMs: MINUTE_MS },
    handle: sendTestAlert,
  });
}
