import {
  AggregateField,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { splitInFilter } from './queryByValues';
import { walletKeySchema, type WalletKey } from './wallets';
import { getPageCount } from './watchPages';
import {
  decodeWatchRecord,
  getWatchRecordsCollection,
  readWatchRecord,
  type CheckSchedule,
  type WatchRecord,
} from './watchRecords';

export type WatchSummary = WalletKey &
  Pick<WatchRecord, 'schedule' | 'positionCount' | 'nearEdgePercent'>;

/** Decoded on demand, so that a large or malformed record does not affect the others. */
export type LazyWatchRecord = WatchSummary & {
  load: () => Promise<WatchRecord | null>;
};

export function findWatchRecord(
  db: Firestore,
  key: WalletKey,
): Promise<WatchRecord | null> {
  // The pages must come from the same snapshot as their header.
  return db.runTransaction(
    transaction => readWatchRecord(db, transaction, key),
    { readOnly: true },
  );
}

function toWatchSummary(snapshot: QueryDocumentSnapshot): WatchSummary {
  return {
    ...walletKeySchema.parse({
      userId: snapshot.ref.parent.parent?.id,
      address: snapshot.id,
    }),
    schedule: snapshot.get('schedule'),
    positionCount: snapshot.get('positionCount'),
    nearEdgePercent: snapshot.get('nearEdgePercent'),
  };
}

function toLazyRecord(snapshot: QueryDocumentSnapshot): LazyWatchRecord {
  const summary = toWatchSummary(snapshot);
  return {
    ...summary,
    load: async () =>
      getPageCount(snapshot) === 1
        ? decodeWatchRecord(snapshot)
        : findWatchRecord(snapshot.ref.firestore, summary),
  };
}

async function listWatchRecords(
  ...queries: Query[]
): Promise<LazyWatchRecord[]> {
  const snapshots = await Promise.all(queries.map(query => query.get()));
  return snapshots.flatMap(snapshot => snapshot.docs).map(toLazyRecord);
}

function queryBySchedule(db: Firestore, schedules: CheckSchedule[]) {
  return db.collectionGroup('watchRecords').where('schedule', 'in', schedules);
}

/** startKey is inclusive and endKey is exclusive. */
export function listRecordsInKeyRange(
  db: Firestore,
  schedules: CheckSchedule[],
  { startKey, endKey }: { startKey: number; endKey: number },
): Promise<LazyWatchRecord[]> {
  return listWatchRecords(
    queryBySchedule(db, schedules)
      .where('shardKey', '>=', startKey)
      .where('shardKey', '<', endKey),
  );
}

export function listRegularRecordsByShardKey(
  db: Firestore,
  shardKeys: number[],
): Promise<LazyWatchRecord[]> {
  return listWatchRecords(
    ...splitInFilter(queryBySchedule(db, ['regular']), 'shardKey', shardKeys),
  );
}

export function listRegularRecordsOfUser(
  db: Firestore,
  userId: string,
): Promise<LazyWatchRecord[]> {
  return listWatchRecords(
    getWatchRecordsCollection(db, userId).where('schedule', '==', 'regular'),
  );
}

export async function hasPausedRecord(
  db: Firestore,
  userId: string,
): Promise<boolean> {
  const snapshot = await getWatchRecordsCollection(db, userId)
    .where('schedule', '==', 'paused')
    .select()
    .limit(1)
    .get();
  return !snapshot.empty;
}

/** Oldest wallet first. */
export async function listWatchSummaries(
  db: Firestore,
  userId: string,
): Promise<WatchSummary[]> {
  const snapshot = await getWatchRecordsCollection(db, userId)
    .orderBy('walletCreateTime')
    .select('schedule', 'positionCount', 'nearEdgePercent')
    .get();
  return snapshot.docs.map(toWatchSummary);
}

/** Costs one read per 1,000 wallets. */
export async function countCheckedWallets(db: Firestore) {
  const snapshot = await queryBySchedule(db, ['regular', 'throttled'])
    .aggregate({
      walletCount: AggregateField.count(),
      positionCount: AggregateField.sum('positionCount'),
    })
    .get();
  return snapshot.data();
}
