import { folderSchema, type Folder } from '@rangebell/core';
import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';
import type { Session } from './firebase';
import { listenToQuery, type Observer } from './listeners';
import { getUserCollection } from './paths';

type FolderChanges = Partial<Pick<Folder, 'name' | 'pinned' | 'pinOrder'>>;

export function getFolderDocument(session: Session, folderId: string) {
  return doc(getUserCollection(session, 'folders'), folderId);
}

export function listenToFolders(
  session: Session,
  observer: Observer<Folder[]>,
) {
  return listenToQuery(
    getUserCollection(session, 'folders'),
    folderSchema,
    observer,
  );
}

export function createFolderId(session: Session): string {
  return doc(getUserCollection(session, 'folders')).id;
}

export function saveFolder(
  session: Session,
  folder: Omit<Folder, 'userId'>,
): Promise<void> {
  return setDoc(getFolderDocument(session, folder.id), {
    ...folder,
    userId: session.userId,
  });
}

export function updateFolder(
  session: Session,
  folderId: string,
  changes: FolderChanges,
): Promise<void> {
  return updateDoc(getFolderDocument(session, folderId), changes);
}

export function deleteFolder(
  session: Session,
  folderId: string,
): Promise<void> {
  return deleteDoc(getFolderDocument(session, folderId));
}
