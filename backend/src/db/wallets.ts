import { addressSchema, walletSchema } from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';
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
