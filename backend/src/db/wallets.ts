import { addressSchema, walletSchema } from '@rangebell/core';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createConverter } from './converter';
import { getUserRef } from './users';

const walletConverter = createConverter(walletSchema);

export const walletKeySchema = z.object({
  userId: z.string(),
  address: addressSchema,
});
export type WalletKey = z.output<typeof walletKeySchema>;

export function getWalletsCollection(db: Firestore, userId: string) {
  return getUserRef(db, userId)
    .collection('wallets')
    .withConverter(walletConverter);
}

export function getWalletRef(db: Firestore, key: WalletKey) {
  return getWalletsCollection(db, key.userId).doc(key.address);
}

/** The server's creation time as a sortable string. Undefined when the wallet does not exist. */
export function getWalletCreateTime(
  wallet: DocumentSnapshot,
): string | undefined {
  return wallet.createTime?.valueOf();
}

/** Counts the same user's wallets that were added before `wallet`, up to maxCount. */
export async function countOlderWallets(
  wallet: DocumentSnapshot,
  maxCount: number,
): Promise<number> {
  const snapshot = await wallet.ref.parent
    .orderBy('createdAt')
    .endBefore(wallet)
    .limit(maxCount)
    .count()
    .get();
  return snapshot.data().count;
}

export async function listPendingWallets(
  db: Firestore,
  createdBefore: number,
  maxCount: number,
): Promise<WalletKey[]> {
  const snapshot = await db
    .collectionGroup('wallets')
    .where('scanState', '==', 'pending')
    .where('createdAt', '<', new Date(createdBefore))
    .limit(maxCount)
    .get();
  return snapshot.docs.map(wallet => walletKeySchema.parse(wallet.data()));
}

export async function hasWalletAddedSince(
  db: Firestore,
  userId: string,
  time: number,
): Promise<boolean> {
  const snapshot = await getWalletsCollection(db, userId)
    .where('createdAt', '>', new Date(time))
    .limit(1)
    .get();
  return !snapshot.empty;
}
