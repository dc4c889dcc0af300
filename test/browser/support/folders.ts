import type { Folder } from '@rangebell/core';
import { getFoldersCollection } from '../../../backend/src/db/folders';
import { buildFolder } from '../../fixtures';
import { db } from './firestore';

export async function saveFolder(
  userId: string,
  overrides: Partial<Folder> = {},
): Promise<Folder> {
  const folder = buildFolder({ userId, ...overrides });
  await getFoldersCollection(db, userId).doc(folder.id).set(folder);
  return folder;
}
