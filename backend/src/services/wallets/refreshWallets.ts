import {
  NETWORK_IDS,
  SECOND_MS,
  type CallableResponses,
} from '@rangebell/core';
import pLimit from 'p-limit';
import type { BackendContext } from '../../context';
import { listRegularRecordsOfUser } from '../../db/watchRecordQueries';
import type { WatchRecord } from '../../db/watchRecords';
import { resumeAccount } from '../budget/idleAccounts';
import { reserveFigureRewrite } from '../budget/reserveFigureRewrite';
import { listFailedNetworks, logSession } from '../sync/logSession';
import { createSyncSession, type SyncSession } from '../sync/syncSession';
import { flushSession, isLargeWallet, syncWallet } from '../sync/syncWallet';
import { enqueueScan, isScanOutstanding } from './enqueueScan';
import { loadRecords } from './loadRecords';

const MAX_CONCURRENT_WALLETS = 10;

/** Their sum stays under the 70 s after which the client SDK gives up. */
const READ_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_DURATION_MS = 30 * SECOND_MS;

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
  const rewriteFigures = await reserveFigureRewrite(context, userId, records);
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
