import type { BackendContext } from '../../context';
import { markAccountDeleted } from '../../db/deletedAccounts';
import { getOutboxRef } from '../../db/outboxes';
import { getUserRef } from '../../db/users';
import { getWalletsCollection } from '../../db/wallets';

/** At the default of 500, a user with 10,000 positions waits 40 s. */
const DELETES_PER_SECOND = 2500;

/**
 * Each of the first steps stops one writer, so that nothing is written after the sweep:
 * the tombstone stops the app, a missing wallet stops scans, a missing outbox stops deliveries.
 * Every step is idempotent, and the Auth user goes last so that an interrupted call can be repeated.
 */
export async function deleteAccount(
  { db, auth, getNow }: BackendContext,
  userId: string,
): Promise<void> {
  await markAccountDeleted(db, userId, getNow());
  await db.recursiveDelete(getWalletsCollection(db, userId));
  await getOutboxRef(db, userId).delete();
  const bulkWriter = db.bulkWriter({
    throttling: { initialOpsPerSecond: DELETES_PER_SECOND },
  });
  await db
    .recursiveDelete(getUserRef(db, userId), bulkWriter)
    .finally(() => bulkWriter.close());
  await auth.deleteUser(userId).catch(error => {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  });
}
