import type { GetContext } from '../context';
import { watchShard } from '../services/checks/watchShard';
import { dropOlderThan, WATCH_PERIOD_MS } from '../services/checks/periods';
import { shardSchema, type Shard } from '../services/shards/shards';
import { defineTask, type Task } from '../taskQueue';

export const watchShardTask: Task<Shard> = {
  name: 'watchShard',
  payloadSchema: shardSchema,
  options: {
    maxInstances: 50,
    concurrency: 1,
    memory: '1GiB',
    timeoutSeconds: 90,
    rateLimits: { maxConcurrentDispatches: 50 },
    retryConfig: { maxAttempts: 2, minBackoffSeconds: 5 },
  },
  run: dropOlderThan(WATCH_PERIOD_MS, watchShard),
};

export function defineWatchShard(getContext: GetContext) {
  return defineTask(getContext, watchShardTask);
}
