import { HOUR_MS } from '@rangebell/core';
import type { GetContext } from '../context';
import { createWidgetToken } from '../services/widget/widgetToken';
import { defineCallable } from './defineCallable';

export function defineCreateWidgetToken(getContext: GetContext) {
  return defineCallable(getContext, {
    name: 'createWidgetToken',
    rateLimit: { maxCalls: 10, windowMs: HOUR_MS },
    handle: createWidgetToken,
  });
}
