import type { BackendContext } from '../../context';
import { readShardCount, saveShardCount } from '../../db/schedules';
import { countCheckedWallets } from '../../db/watchRecordQueries';
import type { Task } from '../../taskQueue';
import { checkShardTask } from '../../tasks/checkShard';
import { watchShardTask } from '../../tasks/watchShard';
import { deliverDueAlerts } from '../alerts/deliverDueAlerts';
import { trackPendingWallets } from '../wallets/trackWallet';
import { getShardCount, listShards, type Shard } from '../shards/shards';

async function enqueueShards(
  { taskQueue, getNow }: BackendContext,
  task: Task<Shard>,
  shardCount: number,
): Promise<void> {
  await Promise.all(
    listShards(shardCount, getNow()).map(shard =>
      taskQueue.enqueue(task, shard),
    ),
  );
}

export async function startCheckPass(context: BackendContext): Promise<void> {
  const shardCount = getShardCount(await countCheckedWallets(context.db));
  await saveShardCount(context.db, shardCount);
  await enqueueShards(context, checkShardTask, shardCount);
  await deliverDueAlerts(context);
  await trackPendingWallets(context);
}

export async function startWatchPass(context: BackendContext): Promise<void> {
  await enqueueShards(
    context,
    watchShardTask,
    await readShardCount(context.db),
  );
  await deliverDueAlerts(context);
}
