import { datetimeSchema } from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createConverter } from './converter';
import { getUserRef } from './users';

/** `users/{userId}/widgetTokens/{deviceId}`. Only the server reads or writes it. */
const widgetTokenSchema = z.object({
  userId: z.string(),
  deviceId: z.string(),
  tokenHash: z.string(),
  renewedAt: datetimeSchema,
  expiresAt: datetimeSchema,
});
export type WidgetTokenRecord = z.output<typeof widgetTokenSchema>;

const widgetTokenConverter = createConverter(widgetTokenSchema);

export function getWidgetTokenRef(
  db: Firestore,
  userId: string,
  deviceId: string,
) {
  return getUserRef(db, userId)
    .collection('widgetTokens')
    .withConverter(widgetTokenConverter)
    .doc(deviceId);
}

export async function findWidgetToken(
  db: Firestore,
  tokenHash: string,
): Promise<WidgetTokenRecord | undefined> {
  const snapshot = await db
    .collectionGroup('widgetTokens')
    .withConverter(widgetTokenConverter)
    .where('tokenHash', '==', tokenHash)
    .get();
  return snapshot.docs[0]?.data();
}
