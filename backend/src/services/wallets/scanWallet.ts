import { MINUTE_MS, networkIdSchema } from '@rangebell/core';
import { sum } from 'es-toolkit';
import { z } from 'zod';
import type { BackendContext } from '../../context';
import { walletKeySchema, type WalletKey } from '../../db/wallets';
import { findWatchRecord } from '../../db/watchRecordQueries';
import {
  getNetworkWatch,
  MalformedWatchRecordError,
  type WatchRecord,
} from '../../db/watchRecords';
import { chargeStoredPositions, reserveFirstScan } from '../budget/scanBudget';
import {
  applyWorkBudget,
  POSITION_SHARE_PER_WALLET,
  setSchedules,
} from '../budget/workBudget';
import { logSession } from '../sync/logSession';
import {
  catchFailure,
  createSyncSession,
  type SyncSession,
} from '../sync/syncSession';
import { flushSession, syncWallet } from '../sync/syncWallet';
import { rebuildWatchRecord } from './rebuildWatchRecord';

const SCAN_READ_TIMEOUT_MS = 2 * MINUTE_MS;

export const scanRequestSchema = walletKeySchema.extend({
  networks: z.array(networkIdSchema),
  rewriteFigures: z.boolean(),
  scheduledAt: z.number(),
});
export type ScanRequest = z.output<typeof scanRequestSchema>;

async function findOrRebuildRecord({ db }: BackendContext, key: WalletKey) {
  try {
    return await findWatchRecord(db, key);
  } catch (error) {
    if (error instanceof MalformedWatchRecordError) {
      return rebuildWatchRecord(db, key);
    }
    throw error;
  }
}

/** Syncs the networks in parallel. Each result is stored as soon as it arrives. */
async function syncNetworks(
  session: SyncSession,
  record: WatchRecord,
  { networks, rewriteFigures }: ScanRequest,
): Promise<void> {
  const positionCounts = await Promise.all(
    networks.map(async network => {
      const synced = await syncWallet(session, record, network, {
        rewriteFigures,
      });
      await flushSession(session, record.userId);
      return getNetworkWatch(synced, network).entries.length;
    }),
  );
  session.stats.positionCount = sum(positionCounts);
}

/** Past the day's scan budget, the wallet is throttled and its hourly check queues the scan again. */
async function runFirstScan(
  session: SyncSession,
  record: WatchRecord,
  request: ScanRequest,
): Promise<void> {
  const { context, stats } = session;
  if (!(await reserveFirstScan(session, record.userId))) {
    await setSchedules(context, [record], 'throttled');
    return;
  }
  await syncNetworks(session, record, request);
  await catchFailure(session, chargeStoredPositions(session, record.userId));
  if (stats.positionCount > POSITION_SHARE_PER_WALLET) {
    await applyWorkBudget(context, record.userId);
  }
}

export async function scanWallet(
  context: BackendContext,
  request: ScanRequest,
): Promise<void> {
  const record = await findOrRebuildRecord(context, request);
  if (!record) {
    return;
  }
  const session = createSyncSession(context, {
    readTimeoutMs: SCAN_READ_TIMEOUT_MS,
    maxDurationMs: SCAN_READ_TIMEOUT_MS,
  });
  if (Object.keys(record.networks).length === 0) {
    await runFirstScan(session, record, request);
  } else {
    await syncNetworks(session, record, request);
  }
  logSession(session, 'scanWallet');
}
