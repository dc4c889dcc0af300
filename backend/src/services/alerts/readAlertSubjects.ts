import type { AlertSubject } from '@rangebell/core';
import { uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { getPositionsCollection } from '../../db/positions';
import { readDocuments } from '../../db/readDocuments';
import { getWalletsCollection } from '../../db/wallets';

/** Has no entry for a position that was removed or whose wallet was deleted. */
export async function readAlertSubjects(
  db: Firestore,
  userId: string,
  positionIds: string[],
): Promise<Map<string, AlertSubject>> {
  const positions = await readDocuments(
    getPositionsCollection(db, userId),
    positionIds,
  );
  const wallets = await readDocuments(
    getWalletsCollection(db, userId),
    uniq(positions.map(position => position.walletId)),
  );
  const walletById = new Map(wallets.map(wallet => [wallet.id, wallet]));
  return new Map(
    positions.flatMap(position => {
      const wallet = walletById.get(position.walletId);
      return wallet ? [[position.id, { position, wallet }]] : [];
    }),
  );
}
