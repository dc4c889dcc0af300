import type { Folder, FolderItem, Position } from '@rangebell/core';
import { range } from 'es-toolkit';
import { getPositionsCollection } from '../../../backend/src/db/positions';
import { buildPosition, USER_ID } from '../../fixtures';
import { createFolder, type TestContext } from '../support';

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
  context: TestContext,
  folder: Folder,
  positions: Position[],
): Promise<FolderItem[]> {
  const orders = positions.map(({ id }, order) => [id, order] as const);
  await createFolder(context, folder, Object.fromEntries(orders));
  return orders.map(([positionId, order]) => ({
    folderId: folder.id,
    positionId,
    order,
  }));
}
