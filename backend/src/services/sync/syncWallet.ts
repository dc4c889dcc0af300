import type { NetworkId } from '@rangebell/core';
import type { WatchRecord } from '../../db/watchRecords';
import { deliverAlerts } from '../alerts/deliverAlerts';
import { commitFailure } from './commit/commitFailure';
import { commitReading } from './commit/commitReading';
import { createReadOptions, type SyncSession } from './syncSession';
import { toWalletQuery } from './watchEntries';

/** A larger wallet is synced in a task of its own, so that it cannot delay others. */
const LARGE_WALLET_POSITION_COUNT = 2000;

export function isLargeWallet(record: WatchRecord): boolean {
  return record.positionCount > LARGE_WALLET_POSITION_COUNT;
}

async function readAndCommit(
  session: SyncSession,
  record: WatchRecord,
  network: NetworkId,
): Promise<WatchRecord> {
  const query = toWalletQuery(record, network);
  const reading = await session.context.chainReader
    .readWallet(network, query, createReadOptions(session))
    .catch(async error => {
      await commitFailure(session, record, network, error);
      throw error;
    });
  return commitReading(session, record, network, reading);
}

/**
 * Reads one wallet on one network and commits what changed. It is the only writer of positions,
 * and is safe to repeat. Returns the newest record; a failure goes to the session's stats.
 */
export async function syncWallet(
  session: SyncSession,
  record: WatchRecord,
  network: NetworkId,
): Promise<WatchRecord> {
  try {
    return await readAndCommit(session, record, network);
  } catch (error) {
    session.stats.failures.push({ network, error });
    return record;
  }
}

/** Sends what this session's commits queued for a user. After a failure, the next pass sends it. */
export async function deliverSessionAlerts(
  { context, userIdsToAlert, stats }: SyncSession,
  userId: string,
): Promise<void> {
  if (!userIdsToAlert.has(userId)) {
    return;
  }
  try {
    const { pushCount } = await deliverAlerts(context, userId);
    stats.pushCount += pushCount;
  } catch (error) {
    stats.failures.push({ error });
  }
}
