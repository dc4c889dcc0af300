import {
  NETWORK_IDS,
  SECOND_MS,
  type Address,
  type NetworkId,
} from '@rangebell/core';
import { partition } from 'es-toolkit';
import type { BackendContext } from '../../context';
import { listRegularRecordsByShardKey } from '../../db/watchRecordQueries';
import type { WatchRecord } from '../../db/watchRecords';
import {
  readWatchedPools,
  updateWatchedPools,
  type WatchedPool,
} from '../../db/watchShards';
import { logSession } from '../sync/logSession';
import {
  catchFailure,
  createReadOptions,
  createSyncSession,
  type SyncOptions,
  type SyncSession,
} from '../sync/syncSession';
import { loadRecords } from '../wallets/loadRecords';
import { mayHaveChangedZone } from './needsSync';
import { getShardKey, type Shard } from '../shards/shards';
import { syncChangedRecords } from './syncChangedRecords';
import {
  buildWatchedPools,
  findOwnersOutsideBands,
  replaceOwnerBands,
} from '../shards/watchedPools';

const SYNC_OPTIONS: SyncOptions = {
  readTimeoutMs: 30 * SECOND_MS,
  maxDurationMs: 50 * SECOND_MS,
};

async function listRecordsOfOwners(
  session: SyncSession,
  owners: Address[],
): Promise<WatchRecord[]> {
  const list = await listRegularRecordsByShardKey(
    session.context.db,
    owners.map(getShardKey),
  );
  return loadRecords(session, list);
}

async function watchNetwork(
  session: SyncSession,
  { shardIndex }: Shard,
  network: NetworkId,
  pools: WatchedPool[],
): Promise<void> {
  const { db, chainReader, getNow } = session.context;
  const bandedPools = pools.filter(pool => pool.bands.length > 0);
  if (bandedPools.length === 0) {
    return;
  }
  const ticks = await chainReader.readPoolTicks(
    network,
    bandedPools,
    createReadOptions(session),
  );
  const owners = findOwnersOutsideBands(bandedPools, ticks.tickByPoolAddress);
  if (owners.length === 0) {
    return;
  }

  // A check or refresh may have stored the exit since the bands were built.
  const [changed, unchanged] = partition(
    await listRecordsOfOwners(session, owners),
    record => mayHaveChangedZone(record, network, ticks),
  );
  const synced = await syncChangedRecords(session, network, changed);

  // A wallet whose sync failed keeps its bands, so the next pass tries it again.
  const replacements = buildWatchedPools([...unchanged, ...synced], network);
  await updateWatchedPools(
    db,
    shardIndex,
    stored => ({
      [network]: replaceOwnerBands(stored[network] ?? [], owners, replacements),
    }),
    getNow(),
  );
}

/** Reads each watched pool's tick once, and syncs the wallets whose safe band it has left. */
export async function watchShard(
  context: BackendContext,
  shard: Shard,
): Promise<void> {
  const session = createSyncSession(context, SYNC_OPTIONS);
  const poolsByNetwork = await readWatchedPools(context.db, shard.shardIndex);
  await Promise.all(
    NETWORK_IDS.map(network =>
      catchFailure(
        session,
        watchNetwork(session, shard, network, poolsByNetwork[network] ?? []),
        network,
      ),
    ),
  );
  const poolCount = Object.values(poolsByNetwork).flat().length;
  logSession(session, 'watchPools', { ...shard, poolCount });
}
