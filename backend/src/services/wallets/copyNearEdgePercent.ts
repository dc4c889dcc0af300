import { DAY_MS } from '@rangebell/core';
import { chunk } from 'es-toolkit';
import type { BackendContext } from '../../context';
import { getUserRef } from '../../db/users';
import { listWatchSummaries } from '../../db/watchRecordQueries';
import { getWatchRecordRef } from '../../db/watchRecords';
import { consumeRateLimit, type RateLimit } from '../account/consumeRateLimit';

const RECORDS_PER_TRANSACTION = 100;

/** One client write causes a write per wallet, so the changes need a limit. */
export const NEAR_EDGE_CHANGE_LIMIT: RateLimit = {
  maxCalls: 50,
  windowMs: DAY_MS,
};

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
        if (wallet.nearEdgePercent !== nearEdgePercent) {
          transaction.update(getWatchRecordRef(db, wallet), {
            nearEdgePercent,
          });
        }
      }
    });
  }
}

/** Past the limit, the change takes effect at the daily account review. */
export async function applyNearEdgeChange(
  context: BackendContext,
  userId: string,
): Promise<void> {
  const { retryAfterMs } = await consumeRateLimit(
    context,
    userId,
    'changeNearEdge',
    NEAR_EDGE_CHANGE_LIMIT,
  );
  if (retryAfterMs === 0) {
    await copyNearEdgePercent(context, userId);
  }
}
