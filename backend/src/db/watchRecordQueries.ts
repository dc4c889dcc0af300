import {
  AggregateField,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { splitInFilter } from './queryByValues';
import type { WalletKey } from './wallets';
import {
  decodeWatchRecord,
  getWatchRecordsCollection,
  readWatchRecord,
  watchHeaderConverter,
  type CheckSchedule,
  type WatchHeader,
  type WatchRecord,
} from './watchRecords';

/** A malformed record becomes an entry of `errors`, so that it cannot block the others. */
export type WatchRecordList = { records: WatchRecord[]; errors: unknown[] };

export type WatchSummary = Pick<
  WatchHeader,
  'userId' | 'address' | 'schedule' | 'positionCount'
>;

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

async function loadWatchRecord(snapshot: QueryDocumentSnapshot<WatchHeader>) {
  const header = snapshot.data();
  return header.pageCount === 1
    ? decodeWatchRecord(header)
    : findWatchRecord(snapshot.ref.firestore, header);
}

async function listWatchRecords(
  ...queries: Query<WatchHeader>[]
): Promise<WatchRecordList> {
  const snapshots = await Promise.all(queries.map(query => query.get()));
  const results = await Promise.allSettled(
    snapshots.flatMap(snapshot => snapshot.docs).map(loadWatchRecord),
  );
  return {
    records: results
      .filter(result => result.status === 'fulfilled')
      .flatMap(result => result.value ?? []),
    errors: results
      .filter(result => result.status === 'rejected')
      .map(result => result.reason),
  };
}

function queryBySchedule(db: Firestore, schedules: CheckSchedule[]) {
  return db
    .collectionGroup('watchRecords')
    .withConverter(watchHeaderConverter)
    .where('schedule', 'in', schedules);
}

/** startKey is inclusive and endKey is exclusive. */
export function listRecordsInKeyRange(
  db: Firestore,
  schedules: CheckSchedule[],
  { startKey, endKey }: { startKey: number; endKey: number },
): Promise<WatchRecordList> {
  return listWatchRecords(
    queryBySchedule(db, schedules)
      .where('shardKey', '>=', startKey)
      .where('shardKey', '<', endKey),
  );
}

export function listRegularRecordsByShardKey(
  db: Firestore,
  shardKeys: number[],
): Promise<WatchRecordList> {
  return listWatchRecords(
    ...splitInFilter(queryBySchedule(db, ['regular']), 'shardKey', shardKeys),
  );
}

export function listRegularRecordsOfUser(
  db: Firestore,
  userId: string,
): Promise<WatchRecordList> {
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
    .select('address', 'schedule', 'positionCount')
    .get();
  return snapshot.docs.map(document => ({
    userId,
    address: document.get('address'),
    schedule: document.get('schedule'),
    positionCount: document.get('positionCount'),
  }));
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
