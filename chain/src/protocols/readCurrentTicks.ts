import type { Hex, PoolRef } from '@rangebell/core';
import { compact, uniqBy } from 'es-toolkit';
import type { Snapshot } from '../batch/Snapshot';
import { createAdapter } from './createAdapter';
import { getDeployment } from './deployments';

/** Returns each pool's tick by poolAddress, with no entry for a pool that does not answer. */
export async function readCurrentTicks(
  snapshot: Snapshot,
  pools: PoolRef[],
): Promise<Map<Hex, number>> {
  const uniquePools = uniqBy(pools, pool => pool.poolAddress);
  const entries = await Promise.all(
    uniquePools.map(async ({ managerAddress, poolAddress }) => {
      const deployment = getDeployment(snapshot.network, managerAddress);
      const adapter = createAdapter(snapshot, deployment);
      const tick = await adapter.readCurrentTick(poolAddress);
      return tick === null ? null : ([poolAddress, tick] as const);
    }),
  );
  return new Map(compact(entries));
}
