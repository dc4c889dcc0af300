import { userSchema } from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';
import { createConverter } from './converter';

const userConverter = createConverter(userSchema);

export function getUsersCollection(db: Firestore) {
  return db.collection('users').withConverter(userConverter);
}

export function getUserRef(db: Firestore, userId: string) {
  return getUsersCollection(db).doc(userId);
}
