import { NETWORK_IDS } from '@rangebell/core';
import type { LazyWatchRecord } from '../../db/watchRecordQueries';
import type { WatchRecord } from '../../db/watchRecords';
import { catchFailure, type SyncSession } from '../sync/syncSession';
import { enqueueScan } from './enqueueScan';

async function loadRecord(
  { context, stats }: SyncSession,
  lazyRecord: LazyWatchRecord,
): Promise<WatchRecord | null> {
  try {
    const record = await lazyRecord.load();
    stats.positionCount += record?.positionCount ?? 0;
    return record;
  } catch (error) {
    await enqueueScan(context, lazyRecord, [...NETWORK_IDS]);
    throw error;
  }
}

/** Omits a record that fails to load, and queues a scan, which rebuilds it if it is malformed. */
export async function loadRecords(
  session: SyncSession,
  lazyRecords: LazyWatchRecord[],
): Promise<WatchRecord[]> {
  const records = await Promise.all(
    lazyRecords.map(lazyRecord =>
      catchFailure(session, loadRecord(session, lazyRecord)),
    ),
  );
  return records.filter(record => record !== null);
}
