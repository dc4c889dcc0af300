import type { NetworkId } from '@rangebell/core';
import { groupBy } from 'es-toolkit';
import pLimit from 'p-limit';
import { getNetworkWatch, type WatchRecord } from '../../db/watchRecords';
import { enqueueScan } from '../wallets/enqueueScan';
import { catchFailure, type SyncSession } from '../sync/syncSession';
import { flushSession, isLargeWallet, syncWallet } from '../sync/syncWallet';

const MAX_CONCURRENT_SYNCS_PER_NETWORK = 10;

/** A wallet that was never fully listed may turn out large, or need a slow sweep. */
async function syncOrEnqueue(
  session: SyncSession,
  record: WatchRecord,
  network: NetworkId,
): Promise<WatchRecord> {
  if (!isLargeWallet(record) && getNetworkWatch(record, network).hasFullScan) {
    return syncWallet(session, record, network);
  }
  await catchFailure(
    session,
    enqueueScan(session.context, record, [network]),
    network,
  );
  return record;
}

/** Returns the newest records. Each user's alerts go out together, as soon as their wallets are synced. */
export async function syncChangedRecords(
  session: SyncSession,
  network: NetworkId,
  records: WatchRecord[],
): Promise<WatchRecord[]> {
  const limit = pLimit(MAX_CONCURRENT_SYNCS_PER_NETWORK);
  const recordsByUser = groupBy(records, record => record.userId);
  const syncedByUser = await Promise.all(
    Object.entries(recordsByUser).map(async ([userId, userRecords]) => {
      const synced = await Promise.all(
        userRecords.map(record =>
          limit(() => syncOrEnqueue(session, record, network)),
        ),
      );
      await flushSession(session, userId);
      return synced;
    }),
  );
  return syncedByUser.flat();
}
