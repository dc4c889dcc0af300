import { NETWORK_IDS, type NetworkScan, type Wallet } from '@rangebell/core';
import { isEqual } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../../context';
import {
  getWalletCreateTime,
  getWalletRef,
  type WalletKey,
} from '../../db/wallets';
import {
  getNetworkWatch,
  readWatchRecord,
  writeWatchRecord,
  type WatchRecord,
} from '../../db/watchRecords';

/** A transaction that has locked a wallet and its watch record. */
export type WalletTransaction = {
  db: Firestore;
  transaction: Transaction;
  wallet: Wallet;
  record: WatchRecord;
  now: number;
};

/** Returns null without running `update` if the wallet was deleted, so that no write can outlive it. */
export function runWalletTransaction<Result>(
  { db, getNow }: BackendContext,
  key: WalletKey,
  update: (locked: WalletTransaction) => Result | Promise<Result>,
): Promise<Result | null> {
  return db.runTransaction(async transaction => {
    const [snapshot, record] = await Promise.all([
      transaction.get(getWalletRef(db, key)),
      readWatchRecord(db, transaction, key),
    ]);
    const wallet = snapshot.data();
    if (
      !wallet ||
      !record ||
      record.walletCreateTime !== getWalletCreateTime(snapshot)
    ) {
      return null;
    }
    return update({ db, transaction, wallet, record, now: getNow() });
  });
}

function getNetworkScans(record: WatchRecord): Wallet['networkScans'] {
  return Object.fromEntries(
    NETWORK_IDS.flatMap(network => {
      const { scan } = getNetworkWatch(record, network);
      return scan ? [[network, scan]] : [];
    }),
  );
}

function getScanState(scans: NetworkScan[]): Wallet['scanState'] {
  if (scans.length < NETWORK_IDS.length) {
    return 'scanning';
  }
  return scans.every(scan => scan.state === 'done') ? 'done' : 'failed';
}

/** Writes the record, and the wallet's scan progress if that changed. */
export function saveRecord(
  { db, transaction, wallet, now }: WalletTransaction,
  record: WatchRecord,
): WatchRecord {
  const networkScans = getNetworkScans(record);
  if (!isEqual(networkScans, wallet.networkScans)) {
    const scanState = getScanState(Object.values(networkScans));
    transaction.update(getWalletRef(db, record), {
      networkScans,
      scanState,
      ...(scanState !== 'scanning' && { lastScanAt: new Date(now) }),
    });
  }
  return writeWatchRecord(db, transaction, record);
}
