import { datetimeSchema } from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createConverter } from './converter';
import { getUserRef } from './users';

const rateLimitConverter = createConverter(
  z.object({ callCount: z.int(), expiresAt: datetimeSchema }),
);

/**
 * `users/{userId}/rateLimits/{action}`: the calls made in the window that ends at expiresAt.
 * A null userId selects `rateLimits/{action}`, which all users share.
 */
export function getRateLimitRef(
  db: Firestore,
  userId: string | null,
  action: string,
) {
  const parent = userId === null ? db : getUserRef(db, userId);
  return parent
    .collection('rateLimits')
    .withConverter(rateLimitConverter)
    .doc(action);
}
