import {
  getFolderItemId,
  planFolderAdditions,
  type Folder,
  type Position,
} from '@rangebell/core';
import { range } from 'es-toolkit';
import { getFolderItemsCollection } from '../../../backend/src/db/folderItems';
import { getFoldersCollection } from '../../../backend/src/db/folders';
import { getPositionsCollection } from '../../../backend/src/db/positions';
import { buildPosition, USER_ID } from '../../fixtures';
import type { TestContext } from '../support';

export function buildPositions(
  firstKey: number,
  count: number,
  overrides: Partial<Position> = {},
): Position[] {
  return range(firstKey, firstKey + count).map(key =>
    buildPosition({ positionKey: `${key}`, ...overrides }),
  );
}

export async function savePositions(
  { db }: TestContext,
  positions: Position[],
): Promise<void> {
  const batch = db.batch();
  for (const position of positions) {
    batch.set(getPositionsCollection(db, USER_ID).doc(position.id), position);
  }
  await batch.commit();
}

/** Saves folder with one item per position, in the given order, and returns the items. */
export async function saveFolder(
  { db }: TestContext,
  folder: Folder,
  positions: Position[],
) {
  const positionIds = positions.map(position => position.id);
  const items = planFolderAdditions(folder.id, [], positionIds);
  const batch = db.batch();
  batch.set(getFoldersCollection(db, folder.userId).doc(folder.id), folder);
  for (const item of items) {
    const itemId = getFolderItemId(folder.id, item.positionId);
    batch.set(getFolderItemsCollection(db, folder.userId).doc(itemId), item);
  }
  await batch.commit();
  return items;
}
