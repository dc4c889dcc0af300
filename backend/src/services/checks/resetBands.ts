import { NETWORK_IDS } from '@rangebell/core';
import type { LazyWatchRecord } from '../../db/watchRecordQueries';
import type { WatchRecord } from '../../db/watchRecords';
import { saveWatchedPools } from '../../db/watchShards';
import { buildWatchedPools, mergePools } from '../shards/watchedPools';
import { catchFailure, type SyncSession } from '../sync/syncSession';
import { loadRecords } from '../wallets/loadRecords';

/** Replaces a shard's safe bands with those of its current records. */
export async function resetBands(
  session: SyncSession,
  shardIndex: number,
  records: WatchRecord[],
  largeWallets: LazyWatchRecord[],
): Promise<void> {
  const { db, getNow } = session.context;
  let networkPools = NETWORK_IDS.map(network => ({
    network,
    pools: buildWatchedPools(records, network),
  }));
  // One at a time, so that memory does not grow with the watchers of a large wallet.
  for (const wallet of largeWallets) {
    const loaded = await loadRecords(session, [wallet]);
    networkPools = networkPools.map(({ network, pools }) => ({
      network,
      pools: mergePools([...pools, ...buildWatchedPools(loaded, network)]),
    }));
  }
  await Promise.all(
    networkPools.map(({ network, pools }) =>
      catchFailure(
        session,
        saveWatchedPools(db, { shardIndex, network }, pools, getNow()),
        network,
      ),
    ),
  );
}
