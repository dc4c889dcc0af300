import { MINUTE_MS, networkIdSchema } from '@rangebell/core';
import { z } from 'zod';
import type { BackendContext } from '../../context';
import { walletKeySchema, type WalletKey } from '../../db/wallets';
import { findWatchRecord } from '../../db/watchRecordQueries';
import { MalformedWatchRecordError } from '../../db/watchRecords';
import { applyWorkBudget } from '../budget/workBudget';
import { logSession } from '../sync/logSession';
import { createSyncSession } from '../sync/syncSession';
import { flushSession, isLargeWallet, syncWallet } from '../sync/syncWallet';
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

/** Syncs a wallet's networks in parallel. Each result is stored as soon as it arrives. */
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
  const syncedRecords = await Promise.all(
    request.networks.map(async network => {
      const synced = await syncWallet(session, record, network, request);
      await flushSession(session, record.userId);
      return synced;
    }),
  );
  if (!isLargeWallet(record) && syncedRecords.some(isLargeWallet)) {
    await applyWorkBudget(context, record.userId);
  }
  session.stats.positionCount = Math.max(
    0,
    ...syncedRecords.map(synced => synced.positionCount),
  );
  logSession(session, 'scanWallet');
}
