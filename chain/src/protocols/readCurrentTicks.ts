import { findDeployment, type Hex, type PoolRef } from '@rangebell/core';
import { compact, uniqBy } from 'es-toolkit';
import type { Snapshot } from '../batch/Snapshot';
import { createAdapter } from './createAdapter';

/** Returns each pool's tick by poolAddress, with no entry for a pool that does not answer. */
export async function readCurrentTicks(
  snapshot: Snapshot,
  pools: PoolRef[],
): Promise<Map<Hex, number>> {
  const uniquePools = uniqBy(pools, pool => pool.poolAddress);
  const entries = await Promise.all(
    uniquePools.map(async ({ managerAddress, poolAddress }) => {
      const deployment = findDeployment(snapshot.network, managerAddress);
      const tick = deployment
        ? await createAdapter(snapshot, deployment).readCurrentTick(poolAddress)
        : null;
      return tick === null ? null : ([poolAddress, tick] as const);
    }),
  );
  return new Map(compact(entries));
}
