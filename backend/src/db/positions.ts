import { performanceCheckpointSchema, positionSchema } from '@rangebell/core';
import type {
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import { createConverter } from './converter';
import { getUserRef } from './users';
import type { WalletKey } from './wallets';

/** Keeps a transaction well under Firestore's 10 MiB request limit. */
export const POSITIONS_PER_TRANSACTION = 400;

/** The checkpoint shares the position's document, so it costs no further read or write. */
export const storedPositionSchema = positionSchema.extend({
  checkpoint: performanceCheckpointSchema.optional(),
});
export type StoredPosition = z.output<typeof storedPositionSchema>;

const positionConverter = createConverter(storedPositionSchema);

export function getPositionsCollection(db: Firestore, userId: string) {
  return getUserRef(db, userId)
    .collection('positions')
    .withConverter(positionConverter);
}

/** A malformed document counts as missing, so that the next commit replaces it. */
function parsePositions(snapshots: DocumentSnapshot[]): StoredPosition[] {
  return snapshots.flatMap(
    snapshot => storedPositionSchema.safeParse(snapshot.data()).data ?? [],
  );
}

/** Omits the ids that have no document. */
export async function readPositions(
  db: Firestore,
  transaction: Transaction,
  userId: string,
  positionIds: string[],
): Promise<StoredPosition[]> {
  if (positionIds.length === 0) {
    return [];
  }
  const collection = getPositionsCollection(db, userId).withConverter(null);
  const snapshots = await transaction.getAll(
    ...positionIds.map(id => collection.doc(id)),
  );
  return parsePositions(snapshots);
}

export function queryWalletPositions(db: Firestore, key: WalletKey) {
  return getPositionsCollection(db, key.userId).where(
    'walletId',
    '==',
    key.address,
  );
}

export async function readWalletPositions(
  db: Firestore,
  transaction: Transaction,
  key: WalletKey,
): Promise<StoredPosition[]> {
  const query = queryWalletPositions(db, key).withConverter(null);
  return parsePositions((await transaction.get(query)).docs);
}
