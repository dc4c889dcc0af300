import {
  MINUTE_MS,
  NETWORK_IDS,
  SECOND_MS,
  type Block,
  type NetworkId,
} from '@rangebell/core';
import type { WatchRecord } from '../../db/watchRecords';
import {
  catchFailure,
  type SyncOptions,
  type SyncSession,
} from '../sync/syncSession';
import {
  enqueueOutstandingScan,
  isScanOutstanding,
} from '../wallets/enqueueScan';
import { findChangedRecords } from './findChangedRecords';
import { syncChangedRecords } from './syncChangedRecords';

export const CHECK_OPTIONS: SyncOptions = {
  readTimeoutMs: 45 * SECOND_MS,
  maxDurationMs: 4 * MINUTE_MS,
};

export type CheckedNetwork = { network: NetworkId; block: Block };

async function checkNetwork(
  session: SyncSession,
  network: NetworkId,
  records: WatchRecord[],
): Promise<CheckedNetwork> {
  const { block, changedRecords } = await findChangedRecords(
    session,
    network,
    records.filter(record => !isScanOutstanding(record, network)),
  );
  await syncChangedRecords(session, network, changedRecords);
  return { network, block };
}

/**
 * Compares records with the chain, syncs those that differ, and queues their unfinished scans.
 * Returns the networks whose comparison succeeded.
 */
export async function checkRecords(
  session: SyncSession,
  records: WatchRecord[],
): Promise<CheckedNetwork[]> {
  const checks = NETWORK_IDS.map(network =>
    catchFailure(session, checkNetwork(session, network, records), network),
  );
  await Promise.all(
    records.map(record =>
      catchFailure(session, enqueueOutstandingScan(session.context, record)),
    ),
  );
  return (await Promise.all(checks)).filter(check => check !== null);
}
