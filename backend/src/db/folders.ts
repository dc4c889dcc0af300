import { folderSchema } from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';
import { createConverter } from './converter';
import { getUserRef } from './users';

const folderConverter = createConverter(folderSchema);

export function getFoldersCollection(db: Firestore, userId: string) {
  return getUserRef(db, userId)
    .collection('folders')
    .withConverter(folderConverter);
}
