import {
  folderItemSchema,
  getFolderItemId,
  type FolderItem,
} from '@rangebell/core';
import { deleteDoc, doc } from 'firebase/firestore';
import type { Session } from './firebase';
import { listenToQuery, type Observer } from './listeners';
import { getUserCollection } from './paths';
import { writeInBatches } from './writeInBatches';

type FolderItemRef = Pick<FolderItem, 'folderId' | 'positionId'>;

function getFolderItemDocument(
  session: Session,
  { folderId, positionId }: FolderItemRef,
) {
  return doc(
    getUserCollection(session, 'folderItems'),
    getFolderItemId(folderId, positionId),
  );
}

export function listenToFolderItems(
  session: Session,
  observer: Observer<FolderItem[]>,
) {
  return listenToQuery(
    getUserCollection(session, 'folderItems'),
    folderItemSchema,
    observer,
  );
}

export function saveFolderItems(
  session: Session,
  items: FolderItem[],
): Promise<void> {
  return writeInBatches(session, items, (batch, item) =>
    batch.set(getFolderItemDocument(session, item), item),
  );
}

export function deleteFolderItem(
  session: Session,
  item: FolderItemRef,
): Promise<void> {
  return deleteDoc(getFolderItemDocument(session, item));
}
