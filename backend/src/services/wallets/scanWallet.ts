import { MINUTE_MS, networkIdSchema } from '@rangebell/core';
import { z } from 'zod';
import type { BackendContext } from '../../context';
import { walletKeySchema } from '../../db/wallets';
import { findWatchRecord } from '../../db/watchRecordQueries';
import { applyWorkBudget } from '../budget/workBudget';
import { logSession } from '../sync/logSession';
import { createSyncSession } from '../sync/syncSession';
import {
  deliverSessionAlerts,
  isLargeWallet,
  syncWallet,
} from '../sync/syncWallet';

const SCAN_READ_TIMEOUT_MS = 2 * MINUTE_MS;

export const scanRequestSchema = walletKeySchema.extend({
  networks: z.array(networkIdSchema),
  rewriteFigures: z.boolean(),
  scheduledAt: z.number(),
});
export type ScanRequest = z.output<typeof scanRequestSchema>;

/** Syncs a wallet's networks in parallel. Each result is stored as soon as it arrives. */
export async function scanWallet(
  context: BackendContext,
  request: ScanRequest,
): Promise<void> {
  const record = await findWatchRecord(context.db, request);
  if (!record) {
    return;
  }
  const session = createSyncSession(context, {
    readTimeoutMs: SCAN_READ_TIMEOUT_MS,
    maxDurationMs: SCAN_READ_TIMEOUT_MS,
    rewriteFigures: request.rewriteFigures,
  });
  const syncedRecords = await Promise.all(
    request.networks.map(async network => {
      const synced = await syncWallet(session, record, network);
      await deliverSessionAlerts(session, record.userId);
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
