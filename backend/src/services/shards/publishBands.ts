import { NETWORK_IDS } from '@rangebell/core';
import { groupBy } from 'es-toolkit';
import type { BackendContext } from '../../context';
import { readShardCount } from '../../db/schedules';
import type { WatchRecord } from '../../db/watchRecords';
import { updateWatchedPools } from '../../db/watchShards';
import { getShardIndex } from './shards';
import { buildWatchedPools, mergePools } from './watchedPools';

function addBandsToShard(
  { db, getNow }: BackendContext,
  shardIndex: number,
  records: WatchRecord[],
): Promise<void> {
  return updateWatchedPools(
    db,
    shardIndex,
    stored =>
      Object.fromEntries(
        NETWORK_IDS.map(network => [
          network,
          mergePools([
            ...(stored[network] ?? []),
            ...buildWatchedPools(records, network),
          ]),
        ]),
      ),
    getNow(),
  );
}

/**
 * Adds the records' safe bands to their shards, so that the watch covers them before the next full
 * check. It only narrows a stored band; the watch corrects one that turns out too narrow.
 */
export async function publishBands(
  context: BackendContext,
  records: WatchRecord[],
): Promise<void> {
  const watched = records.filter(record => record.schedule === 'regular');
  if (watched.length === 0) {
    return;
  }
  const shardCount = await readShardCount(context.db);
  const recordsByShard = groupBy(watched, record =>
    getShardIndex(record.shardKey, shardCount),
  );
  await Promise.all(
    Object.entries(recordsByShard).map(([shardIndex, shardRecords]) =>
      addBandsToShard(context, Number(shardIndex), shardRecords),
    ),
  );
}
