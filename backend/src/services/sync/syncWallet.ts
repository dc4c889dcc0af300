import type { NetworkId } from '@rangebell/core';
import type { WatchRecord } from '../../db/watchRecords';
import { deliverAlerts } from '../alerts/deliverAlerts';
import { publishBands } from '../shards/publishBands';
import { hasNewBands } from '../shards/watchedPools';
import { commitFailure } from './commit/commitFailure';
import { commitReading } from './commit/commitReading';
import {
  catchFailure,
  createReadOptions,
  type SyncSession,
} from './syncSession';
import { toWalletQuery } from './watchEntries';

/** A larger wallet is compared and synced in tasks of its own, so that it cannot delay others. */
const LARGE_WALLET_POSITION_COUNT = 2000;

export function isLargeWallet(wallet: { positionCount: number }): boolean {
  return wallet.positionCount > LARGE_WALLET_POSITION_COUNT;
}

async function readAndCommit(
  session: SyncSession,
  record: WatchRecord,
  network: NetworkId,
  rewriteFigures: boolean,
): Promise<WatchRecord> {
  const query = toWalletQuery(record, network);
  const reading = await session.context.chainReader
    .readWallet(network, query, createReadOptions(session))
    .catch(async error => {
      await commitFailure(session, record, network, error);
      throw error;
    });
  const synced = await commitReading(record, {
    session,
    network,
    reading,
    rewriteFigures,
  });
  if (hasNewBands(record, synced, network)) {
    session.recordsToPublish.push(synced);
  }
  return synced;
}

/**
 * Reads one wallet on one network and commits what changed. It is the only writer of positions,
 * and is safe to repeat. With rewriteFigures, it also rewrites the unchanged positions that are
 * open or still owed money. Returns the newest record; a failure goes to the session's stats.
 */
export async function syncWallet(
  session: SyncSession,
  record: WatchRecord,
  network: NetworkId,
  { rewriteFigures = false } = {},
): Promise<WatchRecord> {
  const sync = readAndCommit(session, record, network, rewriteFigures);
  return (await catchFailure(session, sync, network)) ?? record;
}

/**
 * Follows a user's syncs: sends the alerts that they queued, then publishes new safe bands.
 * After a failure, a later pass does both.
 */
export async function flushSession(
  session: SyncSession,
  userId: string,
): Promise<void> {
  const { context, userIdsToAlert, recordsToPublish, stats } = session;
  if (userIdsToAlert.delete(userId)) {
    const delivery = await catchFailure(
      session,
      deliverAlerts(context, userId),
    );
    stats.pushCount += delivery?.pushCount ?? 0;
  }
  // Records that arrive during one write share the next, so that a shard has few writers.
  await session.withPublishLock(() =>
    catchFailure(session, publishBands(context, recordsToPublish.splice(0))),
  );
}
