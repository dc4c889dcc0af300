import { onDocumentDeleted } from 'firebase-functions/firestore';
import type { GetContext } from '../context';
import { deleteItemsOfFolder } from '../db/folderItems';
import { TRIGGER_OPTIONS } from './triggerOptions';

export function defineOnFolderDeleted(getContext: GetContext) {
  return onDocumentDeleted(
    { ...TRIGGER_OPTIONS, document: 'users/{userId}/folders/{folderId}' },
    ({ params }) =>
      deleteItemsOfFolder(getContext().db, params.userId, params.folderId),
  );
}
