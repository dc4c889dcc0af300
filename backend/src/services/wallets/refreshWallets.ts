import {
  MINUTE_MS,
  NETWORK_IDS,
  SECOND_MS,
  type CallableResponses,
} from '@rangebell/core';
import pLimit from 'p-limit';
import type { BackendContext } from '../../context';
import { listRegularRecordsOfUser } from '../../db/watchRecordQueries';
import type { WatchRecord } from '../../db/watchRecords';
import { consumeRateLimit, type RateLimit } from '../account/consumeRateLimit';
import { resumeAccount } from '../budget/idleAccounts';
import { enqueueScan, isScanOutstanding } from './enqueueScan';
import { listFailedNetworks, logSession } from '../sync/logSession';
import { createSyncSession, type SyncSession } from '../sync/syncSession';
import { flushSession, isLargeWallet, syncWallet } from '../sync/syncWallet';
import { loadRecords } from './loadRecords';

const MAX_CONCURRENT_WALLETS = 10;

/** Their sum stays under the 70 s after which the client SDK gives up. */
const READ_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_DURATION_MS = 30 * SECOND_MS;

/** Past this many active positions, statuses are still refreshed each time but figures are not. */
const MAX_UNLIMITED_REWRITE_COUNT = 2000;
const LARGE_REWRITE_LIMIT: RateLimit = {
  maxCalls: 1,
  windowMs: 15 * MINUTE_MS,
};

async function canRewriteFigures(
  context: BackendContext,
  userId: string,
  records: WatchRecord[],
): Promise<boolean> {
  const activeEntries = records
    .flatMap(record => Object.values(record.networks))
    .flatMap(watch => watch.entries)
    .filter(entry => !entry.archived);
  if (activeEntries.length <= MAX_UNLIMITED_REWRITE_COUNT) {
    return true;
  }
  const { retryAfterMs } = await consumeRateLimit(
    context,
    userId,
    'rewriteFigures',
    LARGE_REWRITE_LIMIT,
  );
  return retryAfterMs === 0;
}

async function refreshWallet(
  session: SyncSession,
  record: WatchRecord,
  rewriteFigures: boolean,
): Promise<void> {
  const networks = NETWORK_IDS.filter(
    network => !isScanOutstanding(record, network),
  );
  if (isLargeWallet(record)) {
    await enqueueScan(session.context, record, networks, { rewriteFigures });
  } else {
    await Promise.all(
      networks.map(network =>
        syncWallet(session, record, network, { rewriteFigures }),
      ),
    );
  }
}

/** Syncs the user's wallets on demand. The app calls it at launch, so it also ends a pause. */
export async function refreshWallets(
  context: BackendContext,
  userId: string,
): Promise<CallableResponses['refreshPosition']> {
  await resumeAccount(context, userId);
  const session = createSyncSession(context, {
    readTimeoutMs: READ_TIMEOUT_MS,
    maxDurationMs: MAX_DURATION_MS,
  });
  const records = await loadRecords(
    session,
    await listRegularRecordsOfUser(context.db, userId),
  );
  const rewriteFigures = await canRewriteFigures(context, userId, records);
  const limit = pLimit(MAX_CONCURRENT_WALLETS);
  await Promise.all(
    records.map(record =>
      limit(() => refreshWallet(session, record, rewriteFigures)),
    ),
  );
  await flushSession(session, userId);
  logSession(session, 'refreshPosition');
  return { failedNetworks: listFailedNetworks(session) };
}
