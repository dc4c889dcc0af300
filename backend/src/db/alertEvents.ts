import { alertEventSchema } from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';
import { createConverter } from './converter';
import { getUserRef } from './users';

const alertEventConverter = createConverter(alertEventSchema);

export function getAlertEventsCollection(db: Firestore, userId: string) {
  return getUserRef(db, userId)
    .collection('alertEvents')
    .withConverter(alertEventConverter);
}
