import {
  datetimeSchema,
  networkIdSchema,
  userSchema,
  type NetworkId,
} from '@rangebell/core';
import type {
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import {
  EMPTY_NETWORK_WATCH,
  networkWatchSchema,
  type NetworkWatch,
} from './networkWatch';
import { createPackedSchema } from './packedSchema';
import { getUserRef } from './users';
import { walletKeySchema, type WalletKey } from './wallets';
import {
  deletePages,
  getPageCount,
  readExtraPages,
  replacePages,
} from './watchPages';

/** `users/{userId}/watchRecords/{address}`. Server only. */
const watchHeaderSchema = walletKeySchema.extend({
  /** Distinguishes a wallet from one with the same address that was deleted. */
  walletCreateTime: z.string(),
  shardKey: z.number(),
  schedule: z.enum(['regular', 'throttled', 'paused']),
  pausedAt: datetimeSchema.nullable(),
  /** The total of past pauses, which performance figures leave out. */
  pausedMs: z.number(),
  nearEdgePercent: userSchema.shape.nearEdgePercent,
  positionCount: z.int(),
  pageCount: z.int(),
  firstPage: z.custom<Buffer>(Buffer.isBuffer),
});
type WatchHeader = z.output<typeof watchHeaderSchema>;
export type CheckSchedule = WatchHeader['schedule'];

const packedNetworksSchema = createPackedSchema(
  z.partialRecord(networkIdSchema, networkWatchSchema),
);

/** A compact list of one wallet's positions, so that a check need not read their documents. */
export type WatchRecord = Omit<WatchHeader, 'firstPage'> & {
  networks: z.output<typeof packedNetworksSchema>;
};

export class MalformedWatchRecordError extends Error {
  constructor(cause: unknown) {
    super('The watch record cannot be decoded', { cause });
    this.name = 'MalformedWatchRecordError';
  }
}

export function getWatchRecordsCollection(db: Firestore, userId: string) {
  return getUserRef(db, userId).collection('watchRecords');
}

export function getWatchRecordRef(db: Firestore, key: WalletKey) {
  return getWatchRecordsCollection(db, key.userId).doc(key.address);
}

export function getNetworkWatch(
  record: WatchRecord,
  network: NetworkId,
): NetworkWatch {
  return record.networks[network] ?? EMPTY_NETWORK_WATCH;
}

export function updateNetworkWatch(
  record: WatchRecord,
  network: NetworkId,
  changes: Partial<NetworkWatch>,
): WatchRecord {
  const watch = { ...getNetworkWatch(record, network), ...changes };
  return { ...record, networks: { ...record.networks, [network]: watch } };
}

export function decodeWatchRecord(
  snapshot: DocumentSnapshot,
  extraPages: Buffer[] = [],
): WatchRecord {
  try {
    const { firstPage, ...fields } = watchHeaderSchema.parse(snapshot.data());
    const bytes = Buffer.concat([firstPage, ...extraPages]);
    return { ...fields, networks: packedNetworksSchema.decode(bytes) };
  } catch (error) {
    throw new MalformedWatchRecordError(error);
  }
}

export async function readWatchRecord(
  db: Firestore,
  transaction: Transaction,
  key: WalletKey,
): Promise<WatchRecord | null> {
  const snapshot = await transaction.get(getWatchRecordRef(db, key));
  if (!snapshot.exists) {
    return null;
  }
  const pageCount = getPageCount(snapshot);
  return decodeWatchRecord(
    snapshot,
    await readExtraPages(db, transaction, { ...key, pageCount }),
  );
}

/** Returns the record with its positionCount and pageCount brought up to date. */
export function writeWatchRecord(
  db: Firestore,
  transaction: Transaction,
  { networks, ...fields }: WatchRecord,
): WatchRecord {
  const bytes = packedNetworksSchema.encode(networks);
  const { firstPage, pageCount } = replacePages(db, transaction, fields, bytes);
  const positionCount = sumBy(
    Object.values(networks),
    watch => watch.entries.length,
  );
  const header = { ...fields, positionCount, pageCount };
  transaction.set(
    getWatchRecordRef(db, header),
    watchHeaderSchema.encode({ ...header, firstPage }),
  );
  return { ...header, networks };
}

export function deleteWatchRecord(
  db: Firestore,
  transaction: Transaction,
  key: WalletKey,
  snapshot: DocumentSnapshot,
): void {
  deletePages(db, transaction, { ...key, pageCount: getPageCount(snapshot) });
  transaction.delete(snapshot.ref);
}
