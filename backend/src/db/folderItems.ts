import {
  folderItemSchema,
  getFolderItemId,
  type FolderItem,
} from '@rangebell/core';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { createConverter } from './converter';
import { queryByValues } from './queryByValues';
import { getUserRef } from './users';

const DELETES_PER_BATCH = 500;

const folderItemConverter = createConverter(folderItemSchema);

export function getFolderItemsCollection(db: Firestore, userId: string) {
  return getUserRef(db, userId)
    .collection('folderItems')
    .withConverter(folderItemConverter);
}

export function getFolderItemRef(
  db: Firestore,
  userId: string,
  item: FolderItem,
) {
  return getFolderItemsCollection(db, userId).doc(
    getFolderItemId(item.folderId, item.positionId),
  );
}

export async function readItemsOfPositions(
  db: Firestore,
  transaction: Transaction,
  userId: string,
  positionIds: string[],
): Promise<FolderItem[]> {
  const documents = await queryByValues(
    transaction,
    getFolderItemsCollection(db, userId),
    'positionId',
    positionIds,
  );
  return documents.map(document => document.data());
}

/** Queries until nothing is left, because a rebalance can move an item during the deletion. */
export async function deleteItemsOfFolder(
  db: Firestore,
  userId: string,
  folderId: string,
): Promise<void> {
  const query = getFolderItemsCollection(db, userId)
    .where('folderId', '==', folderId)
    .select()
    .limit(DELETES_PER_BATCH);
  let items = await query.get();
  while (!items.empty) {
    const batch = db.batch();
    items.forEach(item => batch.delete(item.ref));
    await batch.commit();
    items = await query.get();
  }
}
