import { chunk } from 'es-toolkit';
import type { BackendContext } from '../../context';
import { getUserRef } from '../../db/users';
import { listWatchSummaries } from '../../db/watchRecordQueries';
import { getWatchRecordRef } from '../../db/watchRecords';

const RECORDS_PER_TRANSACTION = 100;

/** Copies the user's current setting to their watch records. Triggers are unordered, so it rereads it. */
export async function copyNearEdgePercent(
  { db }: BackendContext,
  userId: string,
): Promise<void> {
  const wallets = await listWatchSummaries(db, userId);
  for (const page of chunk(wallets, RECORDS_PER_TRANSACTION)) {
    await db.runTransaction(async transaction => {
      const user = await transaction.get(getUserRef(db, userId));
      const nearEdgePercent = user.get('nearEdgePercent') ?? null;
      for (const wallet of page) {
        transaction.update(getWatchRecordRef(db, wallet), { nearEdgePercent });
      }
    });
  }
}
