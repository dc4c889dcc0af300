import {
  MINUTE_MS,
  NETWORK_IDS,
  SECOND_MS,
  type NetworkId,
} from '@rangebell/core';
import { difference, partition } from 'es-toolkit';
import type { BackendContext } from '../../context';
import { listRecordsInKeyRange } from '../../db/watchRecordQueries';
import type { CheckSchedule, WatchRecord } from '../../db/watchRecords';
import { saveWatchedPools } from '../../db/watchShards';
import {
  enqueueOutstandingScan,
  isScanOutstanding,
} from '../wallets/enqueueScan';
import { logSession } from '../sync/logSession';
import {
  createSyncSession,
  type SyncOptions,
  type SyncSession,
} from '../sync/syncSession';
import { loadRecords } from '../wallets/loadRecords';
import { isLargeWallet } from '../sync/syncWallet';
import { findChangedRecords } from './findChangedRecords';
import { isThrottledCheckDue } from './periods';
import { recordNetworkCheck } from './recordNetworkCheck';
import { getShardKeyRange, type Shard } from '../shards/shards';
import { syncChangedRecords } from './syncChangedRecords';
import { buildWatchedPools } from '../shards/watchedPools';

const SYNC_OPTIONS: SyncOptions = {
  readTimeoutMs: 45 * SECOND_MS,
  maxDurationMs: 4 * MINUTE_MS,
  rewriteFigures: false,
};

/** Returns the newest records, and the block that was read or null if the read failed. */
async function checkBatch(
  session: SyncSession,
  network: NetworkId,
  records: WatchRecord[],
) {
  try {
    const { block, changedRecords } = await findChangedRecords(
      session,
      network,
      records,
    );
    const synced = await syncChangedRecords(session, network, changedRecords);
    return {
      block,
      records: [...difference(records, changedRecords), ...synced],
    };
  } catch (error) {
    session.stats.failures.push({ network, error });
    return { block: null, records };
  }
}

async function checkNetwork(
  session: SyncSession,
  { shardIndex }: Shard,
  network: NetworkId,
  records: WatchRecord[],
): Promise<void> {
  const { context } = session;
  const [largeRecords, smallRecords] = partition(
    records.filter(record => !isScanOutstanding(record, network)),
    isLargeWallet,
  );
  const batches = await Promise.all([
    checkBatch(session, network, smallRecords),
    ...largeRecords.map(record => checkBatch(session, network, [record])),
  ]);
  const pools = buildWatchedPools(
    batches.flatMap(batch => batch.records),
    network,
  );
  await saveWatchedPools(
    context.db,
    { shardIndex, network },
    pools,
    context.getNow(),
  );

  // Shard 0 exists in every pass, and a single writer avoids contention.
  const [{ block }] = batches;
  if (shardIndex === 0 && block) {
    await recordNetworkCheck(context, network, block);
  }
}

/** Compares a shard's wallets with the chain, syncs those that differ, and leaves their safe bands. */
export async function checkShard(
  context: BackendContext,
  shard: Shard,
): Promise<void> {
  const session = createSyncSession(context, SYNC_OPTIONS);
  const { failures } = session.stats;
  const schedules: CheckSchedule[] = isThrottledCheckDue(shard.scheduledAt)
    ? ['regular', 'throttled']
    : ['regular'];
  const records = await loadRecords(
    session,
    await listRecordsInKeyRange(context.db, schedules, getShardKeyRange(shard)),
  );
  await Promise.all([
    ...records.map(record =>
      enqueueOutstandingScan(context, record).catch(error =>
        failures.push({ error }),
      ),
    ),
    ...NETWORK_IDS.map(network =>
      checkNetwork(session, shard, network, records).catch(error =>
        failures.push({ network, error }),
      ),
    ),
  ]);
  logSession(session, 'checkPositions', shard);
}
