import { DAY_MS, type FolderItem } from '@rangebell/core';
import { differenceBy, uniq } from 'es-toolkit';
import {
  getFolderItemRef,
  readItemsOfPositions,
} from '../../../db/folderItems';
import { readExistingFolderIds } from '../../../db/folders';
import { getPositionsCollection } from '../../../db/positions';
import { getTransferredPositionsCollection } from '../../../db/transferredPositions';
import { writeWatchRecord } from '../../../db/watchRecords';
import type { Rebalance } from '../plan/matchRebalances';
import type { PositionRemoval } from '../plan/planChange';
import type { CommitPlan } from '../plan/planCommit';
import type { WalletTransaction } from '../walletTransaction';

const TRANSFER_RETENTION_MS = 7 * DAY_MS;

function selectItems(items: FolderItem[], positionId: string): FolderItem[] {
  return items.filter(item => item.positionId === positionId);
}

function readAffectedItems(
  { db, transaction, record }: WalletTransaction,
  { removals, rebalances }: CommitPlan,
): Promise<FolderItem[]> {
  return readItemsOfPositions(db, transaction, record.userId, [
    ...removals.map(removal => removal.positionId),
    ...rebalances.flatMap(({ closedId, openedId }) => [closedId, openedId]),
  ]);
}

/** Omits the items whose folder was deleted after the transfer. */
async function readRestorableItems(
  { db, transaction, record }: WalletTransaction,
  { restored }: CommitPlan,
): Promise<FolderItem[]> {
  const items = restored.flatMap(copy => copy.folderItems);
  const folderIds = await readExistingFolderIds(
    db,
    transaction,
    record.userId,
    uniq(items.map(item => item.folderId)),
  );
  return items.filter(item => folderIds.has(item.folderId));
}

function saveItems(
  { db, transaction, record }: WalletTransaction,
  items: FolderItem[],
): void {
  for (const item of items) {
    transaction.set(getFolderItemRef(db, record.userId, item), item);
  }
}

function deleteItems(
  { db, transaction, record }: WalletTransaction,
  items: FolderItem[],
): void {
  for (const item of items) {
    transaction.delete(getFolderItemRef(db, record.userId, item));
  }
}

function removePosition(
  locked: WalletTransaction,
  { positionId, transferredPosition }: PositionRemoval,
  items: FolderItem[],
): void {
  const { db, transaction, record, now } = locked;
  const folderItems = selectItems(items, positionId);
  transaction.delete(getPositionsCollection(db, record.userId).doc(positionId));
  deleteItems(locked, folderItems);
  if (transferredPosition) {
    transaction.set(
      getTransferredPositionsCollection(db, record.userId).doc(positionId),
      {
        walletId: record.address,
        position: transferredPosition,
        folderItems,
        expiresAt: now + TRANSFER_RETENTION_MS,
      },
    );
  }
}

/** In a folder where the user has already placed the new position, it keeps that order. */
function moveItems(
  locked: WalletTransaction,
  { closedId, openedId }: Rebalance,
  items: FolderItem[],
): void {
  const closedItems = selectItems(items, closedId);
  const movedItems = differenceBy(
    closedItems,
    selectItems(items, openedId),
    item => item.folderId,
  );
  deleteItems(locked, closedItems);
  saveItems(
    locked,
    movedItems.map(item => ({ ...item, positionId: openedId })),
  );
}

/** Writes the plan's positions and folder items. It reads first, so no write may precede it. */
export async function applyPlan(
  locked: WalletTransaction,
  plan: CommitPlan,
): Promise<void> {
  const { db, transaction, record } = locked;
  const positions = getPositionsCollection(db, record.userId);
  const transferred = getTransferredPositionsCollection(db, record.userId);
  const [affectedItems, restorableItems] = await Promise.all([
    readAffectedItems(locked, plan),
    readRestorableItems(locked, plan),
  ]);

  for (const { position } of plan.writes) {
    transaction.set(positions.doc(position.id), position);
  }
  for (const removal of plan.removals) {
    removePosition(locked, removal, affectedItems);
  }
  for (const rebalance of plan.rebalances) {
    moveItems(locked, rebalance, affectedItems);
  }
  for (const { position } of plan.restored) {
    transaction.delete(transferred.doc(position.id));
  }
  saveItems(locked, restorableItems);
  for (const sender of plan.senderRecords) {
    writeWatchRecord(db, transaction, sender);
  }
}
