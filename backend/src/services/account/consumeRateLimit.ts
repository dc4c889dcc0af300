import type { BackendContext } from '../../context';
import { getRateLimitRef } from '../../db/rateLimits';

export type RateLimit = { maxCalls: number; windowMs: number };

/** Counts one call in a fixed window. retryAfterMs is 0 when the call is allowed. */
export function consumeRateLimit(
  { db, getNow }: BackendContext,
  userId: string | null,
  action: string,
  { maxCalls, windowMs }: RateLimit,
): Promise<{ retryAfterMs: number }> {
  const ref = getRateLimitRef(db, userId, action);
  return db.runTransaction(async transaction => {
    const stored = (await transaction.get(ref)).data();
    const now = getNow();
    const { callCount, expiresAt } =
      stored && now < stored.expiresAt
        ? stored
        : { callCount: 0, expiresAt: now + windowMs };
    if (callCount >= maxCalls) {
      return { retryAfterMs: expiresAt - now };
    }
    transaction.set(ref, { callCount: callCount + 1, expiresAt });
    return { retryAfterMs: 0 };
  });
}
