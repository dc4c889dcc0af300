import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../../context';
import { getFolderItemRef, readItemsOfPositions } from '../../db/folderItems';
import { queryWalletRuleFolders } from '../../db/folders';
import {
  POSITIONS_PER_TRANSACTION,
  queryWalletPositions,
} from '../../db/positions';
import { queryPositionsTransferredFrom } from '../../db/transferredPositions';
import {
  getWalletCreateTime,
  getWalletRef,
  type WalletKey,
} from '../../db/wallets';
import { deleteWatchRecord, getWatchRecordRef } from '../../db/watchRecords';

/** Returns whether more documents may remain. */
async function deletePositionBatch(
  db: Firestore,
  transaction: Transaction,
  key: WalletKey,
): Promise<boolean> {
  const snapshots = await Promise.all(
    [queryWalletPositions(db, key), queryPositionsTransferredFrom(db, key)].map(
      query => transaction.get(query.select().limit(POSITIONS_PER_TRANSACTION)),
    ),
  );
  const positions = snapshots.flatMap(snapshot => snapshot.docs);
  const items = await readItemsOfPositions(
    db,
    transaction,
    key.userId,
    positions.map(position => position.id),
  );
  positions.forEach(position => transaction.delete(position.ref));
  items.forEach(item =>
    transaction.delete(getFolderItemRef(db, key.userId, item)),
  );
  return positions.length >= POSITIONS_PER_TRANSACTION;
}

/** Returns whether another batch is needed. */
async function purgeNextBatch(
  db: Firestore,
  transaction: Transaction,
  key: WalletKey,
): Promise<boolean> {
  const [wallet, record] = await Promise.all([
    transaction.get(getWalletRef(db, key)),
    transaction.get(getWatchRecordRef(db, key)),
  ]);
  if (
    !record.exists ||
    record.get('walletCreateTime') === getWalletCreateTime(wallet)
  ) {
    return false;
  }
  const hasMore = await deletePositionBatch(db, transaction, key);
  if (!hasMore) {
    deleteWatchRecord(db, transaction, key, record);
  }
  return hasMore;
}

/**
 * Removes a deleted wallet's positions, their folder items and, last, its watch record.
 * A wallet added again gets its record only after that, so none of its data can be removed here.
 */
export async function purgeDeletedWallet(
  db: Firestore,
  key: WalletKey,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await db.runTransaction(transaction =>
      purgeNextBatch(db, transaction, key),
    );
  }
}

/** Keeps a folder that was created after the wallet was added again. */
async function deleteRuleFolders(db: Firestore, key: WalletKey): Promise<void> {
  const folders = await queryWalletRuleFolders(db, key).get();
  const addedAgainAt = (await getWalletRef(db, key).get()).createTime;
  await Promise.all(
    folders.docs
      .filter(folder => !addedAgainAt || folder.createTime < addedAgainAt)
      .map(folder => folder.ref.delete()),
  );
}

/** Idempotent, and safe while the wallet is being scanned or added again. */
export async function removeWalletData(
  { db }: BackendContext,
  key: WalletKey,
): Promise<void> {
  await deleteRuleFolders(db, key);
  await purgeDeletedWallet(db, key);
}
