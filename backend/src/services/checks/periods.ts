import { CHECK_PERIOD_MS, HOUR_MS, MINUTE_MS } from '@rangebell/core';
import { logger } from 'firebase-functions/logger';
import type { BackendContext } from '../../context';

export const WATCH_PERIOD_MS = MINUTE_MS;
export const THROTTLED_CHECK_PERIOD_MS = HOUR_MS;

export function isThrottledCheckDue(scheduledAt: number): boolean {
  const passIndex = Math.round(scheduledAt / CHECK_PERIOD_MS);
  return passIndex % (THROTTLED_CHECK_PERIOD_MS / CHECK_PERIOD_MS) === 0;
}

/** The next pass queues the same work again, so dropping an older task keeps a backlog from growing. */
export function dropOlderThan<Payload extends { scheduledAt: number }>(
  periodMs: number,
  run: (context: BackendContext, payload: Payload) => Promise<void>,
) {
  return async (context: BackendContext, payload: Payload) => {
    const ageMs = context.getNow() - payload.scheduledAt;
    if (ageMs > periodMs) {
      logger.warn('Dropped a task older than its period', { ageMs, periodMs });
      return;
    }
    await run(context, payload);
  };
}
