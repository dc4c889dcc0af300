import { CHECK_PERIOD_MS } from '@rangebell/core';
import { range } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { readShardCheckTimes, saveShardCheckTime } from '../../db/watchShards';
import type { Shard } from '../shards/shards';
import type { SyncSession } from '../sync/syncSession';
import type { CheckedNetwork } from './checkRecords';
import { recordNetworkChecks } from './recordNetworkChecks';

/** Tolerates a shard that failed in the previous pass and is still running in this one. */
const MAX_SHARD_LAG_MS = 2.5 * CHECK_PERIOD_MS;

async function selectCheckedByOtherShards(
  db: Firestore,
  { shardCount, scheduledAt }: Shard,
  checks: CheckedNetwork[],
): Promise<CheckedNetwork[]> {
  const checkTimesByShard = await Promise.all(
    range(1, shardCount).map(index => readShardCheckTimes(db, index)),
  );
  return checks.filter(({ network }) =>
    checkTimesByShard.every(
      checkTimes =>
        scheduledAt - (checkTimes[network] ?? 0) <= MAX_SHARD_LAG_MS,
    ),
  );
}

/**
 * Shard 0 exists in every pass and is the only writer of networkChecks. It advances a network
 * only while every other shard checks it too, so that the app shows any dead shard as an outage.
 */
export async function recordShardCheck(
  session: SyncSession,
  shard: Shard,
  checks: CheckedNetwork[],
): Promise<void> {
  const { db } = session.context;
  if (shard.shardIndex === 0) {
    await recordNetworkChecks(
      session,
      await selectCheckedByOtherShards(db, shard, checks),
    );
  } else {
    const networks = checks.map(check => check.network);
    await saveShardCheckTime(db, shard.shardIndex, networks, shard.scheduledAt);
  }
}
