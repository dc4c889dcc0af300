import { last, sortBy, uniq } from 'es-toolkit';
import type { FolderItem } from '../documents';

/** Leaves room for 32 moves into the same gap before the folder is renumbered. */
const ORDER_STEP = 2 ** 32;

type FolderMove = {
  folderId: string;
  items: readonly FolderItem[];
  /** The folder's positions as displayed before the move. */
  positionIds: readonly string[];
  fromIndex: number;
  toIndex: number;
};

export function getOrderedItems(
  folderId: string,
  items: readonly FolderItem[],
): FolderItem[] {
  return sortBy(
    items.filter(item => item.folderId === folderId),
    ['order', 'positionId'],
  );
}

/** Returns the items to write to append positionIds, skipping those that have one. */
export function planFolderAdditions(
  folderId: string,
  items: readonly FolderItem[],
  positionIds: readonly string[],
): FolderItem[] {
  const storedItems = getOrderedItems(folderId, items);
  const storedIds = new Set(storedItems.map(item => item.positionId));
  const lastOrder = last(storedItems)?.order ?? 0;
  return uniq(positionIds)
    .filter(positionId => !storedIds.has(positionId))
    .map((positionId, index) => ({
      folderId,
      positionId,
      order: lastOrder + (index + 1) * ORDER_STEP,
    }));
}

/** Returns null when no integer lies between the orders of previous and next. */
function findOrderBetween(
  previous: FolderItem | undefined,
  next: FolderItem | undefined,
): number | null {
  if (!previous) {
    return (next?.order ?? 0) - ORDER_STEP;
  }
  if (!next) {
    return previous.order + ORDER_STEP;
  }
  const midpoint = Math.floor((previous.order + next.order) / 2);
  return midpoint > previous.order ? midpoint : null;
}

/**
 * Returns the items to write for a move: one, if the target row has an item.
 * Items of positions that are not displayed keep their relative order, so a
 * position that returns to a rule folder reappears where the user put it.
 */
export function planFolderMove(move: FolderMove): FolderItem[] {
  const { folderId, items, positionIds, fromIndex, toIndex } = move;
  const movedId = positionIds[fromIndex];
  const targetId = positionIds[toIndex];
  if (movedId === undefined || targetId === undefined || movedId === targetId) {
    return [];
  }
  const isTarget = (item: FolderItem) => item.positionId === targetId;

  const storedItems = getOrderedItems(folderId, items).filter(
    item => item.positionId !== movedId,
  );
  const otherIds = positionIds.filter(positionId => positionId !== movedId);
  const addedItems = storedItems.some(isTarget)
    ? []
    : planFolderAdditions(folderId, storedItems, otherIds);
  const sequence = [...storedItems, ...addedItems];

  const index = sequence.findIndex(isTarget) + (toIndex > fromIndex ? 1 : 0);
  const order = findOrderBetween(sequence[index - 1], sequence[index]);
  if (order !== null) {
    return [...addedItems, { folderId, positionId: movedId, order }];
  }

  const renumberedIds = sequence.map(item => item.positionId);
  renumberedIds.splice(index, 0, movedId);
  return planFolderAdditions(folderId, [], renumberedIds);
}
