import { partition } from 'es-toolkit';
import type { BackendContext } from '../../context';
import type { WalletKey } from '../../db/wallets';
import { listRecordsInKeyRange } from '../../db/watchRecordQueries';
import { checkLargeWalletTask } from '../../tasks/checkLargeWallet';
import { getShardKeyRange, type Shard } from '../shards/shards';
import { logSession } from '../sync/logSession';
import { catchFailure, createSyncSession } from '../sync/syncSession';
import { isLargeWallet } from '../sync/syncWallet';
import { loadRecords } from '../wallets/loadRecords';
import { CHECK_OPTIONS, checkRecords } from './checkRecords';
import { isThrottledCheckDue } from './periods';
import { recordShardCheck } from './recordShardCheck';
import { resetBands } from './resetBands';

function listDueWallets({ db }: BackendContext, shard: Shard) {
  return listRecordsInKeyRange(
    db,
    isThrottledCheckDue(shard.scheduledAt)
      ? ['regular', 'throttled']
      : ['regular'],
    getShardKeyRange(shard),
  );
}

function enqueueLargeWalletCheck(
  { taskQueue }: BackendContext,
  { userId, address }: WalletKey,
  { scheduledAt }: Shard,
): Promise<void> {
  return taskQueue.enqueue(checkLargeWalletTask, {
    userId,
    address,
    scheduledAt,
  });
}

/** Compares a shard's wallets with the chain, syncs those that differ, and leaves their safe bands. */
export async function checkShard(
  context: BackendContext,
  shard: Shard,
): Promise<void> {
  const session = createSyncSession(context, CHECK_OPTIONS);
  const [largeWallets, smallWallets] = partition(
    await listDueWallets(context, shard),
    isLargeWallet,
  );
  const records = await loadRecords(session, smallWallets);
  // The lock makes the syncs publish their new bands after the reset.
  const reset = session.withPublishLock(() =>
    resetBands(session, shard.shardIndex, records, largeWallets),
  );
  const [checkedNetworks] = await Promise.all([
    checkRecords(session, records),
    reset,
    ...largeWallets.map(wallet =>
      catchFailure(session, enqueueLargeWalletCheck(context, wallet, shard)),
    ),
  ]);
  await catchFailure(
    session,
    recordShardCheck(session, shard, checkedNetworks),
  );
  logSession(session, 'checkPositions', shard);
}
