import { difference, uniq } from 'es-toolkit';
import { readPositions, type StoredPosition } from '../../../db/positions';
import {
  readTransferredPositions,
  type TransferredPosition,
} from '../../../db/transferredPositions';
import { readWatchRecord, type WatchRecord } from '../../../db/watchRecords';
import type { WalletTransaction } from '../walletTransaction';

/**
 * When an NFT moves between a user's wallets, either one can sync first. The receiver finds
 * the position still in the sender's list, or else the copy that the sender left.
 */
export type StoredPositions = {
  /** Includes the positions of `transferred`. */
  positionById: Map<string, StoredPosition>;
  transferred: TransferredPosition[];
  /** The records of the user's other wallets that still list one of the positions. */
  senderRecords: WatchRecord[];
};

export async function readStoredPositions(
  { db, transaction, record }: WalletTransaction,
  positionIds: string[],
): Promise<StoredPositions> {
  const { userId } = record;
  const listed = await readPositions(db, transaction, userId, positionIds);
  const unlistedIds = difference(
    positionIds,
    listed.map(position => position.id),
  );
  const senders = uniq(listed.map(position => position.walletId)).filter(
    address => address !== record.address,
  );
  const [transferred, ...senderRecords] = await Promise.all([
    readTransferredPositions(db, transaction, userId, unlistedIds),
    ...senders.map(address =>
      readWatchRecord(db, transaction, { userId, address }),
    ),
  ]);
  const positions = [...listed, ...transferred.map(copy => copy.position)];
  return {
    positionById: new Map(positions.map(position => [position.id, position])),
    transferred,
    senderRecords: senderRecords.filter(sender => sender !== null),
  };
}
