import { DAY_MS } from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';

/** Outlasts the hour for which a deleted user's ID token stays valid. */
const TOMBSTONE_RETENTION_MS = DAY_MS;

/** `deletedAccounts/{userId}`: a tombstone that firestore.rules and every callable check. */
function getTombstoneRef(db: Firestore, userId: string) {
  return db.collection('deletedAccounts').doc(userId);
}

export async function markAccountDeleted(
  db: Firestore,
  userId: string,
  now: number,
): Promise<void> {
  await getTombstoneRef(db, userId).set({
    expiresAt: new Date(now + TOMBSTONE_RETENTION_MS),
  });
}

export async function isAccountDeleted(
  db: Firestore,
  userId: string,
): Promise<boolean> {
  const snapshot = await getTombstoneRef(db, userId).get();
  return snapshot.exists;
}
