import { MINUTE_MS } from '@rangebell/core';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../../context';
import { getUserRef } from '../../db/users';
import {
  countOlderWallets,
  getWalletCreateTime,
  getWalletRef,
  listPendingWallets,
  type WalletKey,
} from '../../db/wallets';
import {
  getWatchRecordRef,
  writeWatchRecord,
  type WatchRecord,
} from '../../db/watchRecords';
import { MAX_REGULAR_WALLETS } from '../budget/workBudget';
import { createEmptyRecord } from './createEmptyRecord';
import { enqueueOutstandingScan } from './enqueueScan';
import { purgeDeletedWallet } from './removeWalletData';

const MAX_PENDING_MS = MINUTE_MS;
const MAX_PENDING_WALLETS_PER_PASS = 100;

/** Returns null if the wallet is gone or already has a record. */
async function createWatchRecord(
  db: Firestore,
  transaction: Transaction,
  key: WalletKey,
  throttled: boolean,
): Promise<WatchRecord | null> {
  const [wallet, record, user] = await Promise.all([
    transaction.get(getWalletRef(db, key)),
    transaction.get(getWatchRecordRef(db, key)),
    transaction.get(getUserRef(db, key.userId)),
  ]);
  const walletCreateTime = getWalletCreateTime(wallet);
  if (!walletCreateTime || record.exists) {
    return null;
  }
  transaction.update(wallet.ref, { scanState: 'scanning', throttled });
  return writeWatchRecord(
    db,
    transaction,
    createEmptyRecord(key, {
      walletCreateTime,
      schedule: throttled ? 'throttled' : 'regular',
      nearEdgePercent: user.get('nearEdgePercent') ?? null,
    }),
  );
}

/** Starts watching a new wallet and queues its first scan. Idempotent. */
export async function trackWallet(
  context: BackendContext,
  key: WalletKey,
): Promise<void> {
  const { db } = context;
  // Triggers are unordered, so the deletion of the same address may not have been handled yet.
  await purgeDeletedWallet(db, key);
  const wallet = await getWalletRef(db, key).get();
  if (!wallet.exists) {
    return;
  }
  const olderCount = await countOlderWallets(wallet, MAX_REGULAR_WALLETS);
  const record = await db.runTransaction(transaction =>
    createWatchRecord(db, transaction, key, olderCount >= MAX_REGULAR_WALLETS),
  );
  if (record) {
    await enqueueOutstandingScan(context, record);
  }
}

/** Picks up the wallets whose creation trigger never completed. */
export async function trackPendingWallets(
  context: BackendContext,
): Promise<void> {
  const keys = await listPendingWallets(
    context.db,
    context.getNow() - MAX_PENDING_MS,
    MAX_PENDING_WALLETS_PER_PASS,
  );
  await Promise.all(keys.map(key => trackWallet(context, key)));
}
