import {
  folderItemSchema,
  getFolderItemId,
  type FolderItem,
} from '@rangebell/core';
import { chunk } from 'es-toolkit';
import { deleteDoc, doc, writeBatch } from 'firebase/firestore';
import type { Session } from './firebase';
import { listenToQuery, type Observer } from './listeners';
import { getUserCollection } from './paths';

const MAX_BATCH_SIZE = 400;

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

export async function saveFolderItems(
  session: Session,
  items: FolderItem[],
): Promise<void> {
  const commits = chunk(items, MAX_BATCH_SIZE).map(batchItems => {
    const batch = writeBatch(session.firestore);
    batchItems.forEach(item =>
      batch.set(getFolderItemDocument(session, item), item),
    );
    return batch.commit();
  });
  await Promise.all(commits);
}

export function deleteFolderItem(
  session: Session,
  item: FolderItemRef,
): Promise<void> {
  return deleteDoc(getFolderItemDocument(session, item));
}
