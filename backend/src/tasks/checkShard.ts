import { CHECK_PERIOD_MS } from '@rangebell/core';
import type { GetContext } from '../context';
import { checkShard } from '../services/checks/checkShard';
import { dropOlderThan } from '../services/checks/periods';
import { shardSchema, type Shard } from '../services/shards/shards';
import { defineTask, type Task } from '../taskQueue';

export const checkShardTask: Task<Shard> = {
  name: 'checkShard',
  payloadSchema: shardSchema,
  options: {
    maxInstances: 50,
    concurrency: 1,
    // A typical shard needs a quarter of this. The rest is for a wallet that has just become large.
    memory: '1GiB',
    timeoutSeconds: 300,
    rateLimits: { maxConcurrentDispatches: 50 },
    retryConfig: { maxAttempts: 3, minBackoffSeconds: 10 },
  },
  run: dropOlderThan(CHECK_PERIOD_MS, checkShard),
};

export function defineCheckShard(getContext: GetContext) {
  return defineTask(getContext, checkShardTask);
}
