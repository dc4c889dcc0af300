import {
  addressSchema,
  datetimeSchema,
  folderItemSchema,
} from '@rangebell/core';
import {
  FieldPath,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { createConverter } from './converter';
import { storedPositionSchema } from './positions';
import { queryByValues } from './queryByValues';
import { getUserRef } from './users';
import type { WalletKey } from './wallets';

/**
 * `users/{userId}/transferredPositions/{positionId}`. Server only.
 * A copy of a position that was sent away, in case another of the user's wallets received it.
 */
const transferredPositionSchema = z.object({
  /** The wallet that sent it. */
  walletId: addressSchema,
  position: storedPositionSchema,
  folderItems: z.array(folderItemSchema),
  expiresAt: datetimeSchema,
});
export type TransferredPosition = z.output<typeof transferredPositionSchema>;

const transferredPositionConverter = createConverter(transferredPositionSchema);

export function getTransferredPositionsCollection(
  db: Firestore,
  userId: string,
) {
  return getUserRef(db, userId)
    .collection('transferredPositions')
    .withConverter(transferredPositionConverter);
}

export async function readTransferredPositions(
  db: Firestore,
  transaction: Transaction,
  userId: string,
  positionIds: string[],
): Promise<TransferredPosition[]> {
  const documents = await queryByValues(
    transaction,
    getTransferredPositionsCollection(db, userId),
    FieldPath.documentId(),
    positionIds,
  );
  return documents.map(document => document.data());
}

export function queryPositionsTransferredFrom(db: Firestore, key: WalletKey) {
  return getTransferredPositionsCollection(db, key.userId).where(
    'walletId',
    '==',
    key.address,
  );
}
