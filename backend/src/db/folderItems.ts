import { folderItemSchema } from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';
import { createConverter } from './converter';
import { getUserRef } from './users';

const folderItemConverter = createConverter(folderItemSchema);

export function getFolderItemsCollection(db: Firestore, userId: string) {
  return getUserRef(db, userId)
    .collection('folderItems')
    .withConverter(folderItemConverter);
}
