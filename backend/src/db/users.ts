import { userSchema } from '@rangebell/core';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import { createConverter } from './converter';

const userConverter = createConverter(userSchema);

function getUsersCollection(db: Firestore) {
  return db.collection('users').withConverter(userConverter);
}

export function getUserRef(db: Firestore, userId: string) {
  return getUsersCollection(db).doc(userId);
}

/** Pass null as afterUserId for the first page. */
export async function listUserIds(
  db: Firestore,
  afterUserId: string | null,
  maxCount: number,
): Promise<string[]> {
  const query = getUsersCollection(db)
    .orderBy(FieldPath.documentId())
    .select()
    .limit(maxCount);
  const page = afterUserId === null ? query : query.startAfter(afterUserId);
  return (await page.get()).docs.map(user => user.id);
}
