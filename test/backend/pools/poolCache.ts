import {
  getPoolId,
  poolSchema,
  priceHistorySchema,
  type PoolRef,
} from '@rangebell/core';
import type { BackendContext } from '../../../backend/src/context';
import { refreshNetworkPools } from '../../../backend/src/services/pools/refreshNetworkPools';
import type { TestContext } from '../support';

/** Advances the clock and the fake chain by durationMs, then refreshes Base. */
export function refreshAfter(context: TestContext, durationMs: number) {
  context.clock.now += durationMs;
  context.poolReader.headTime += durationMs;
  return refreshNetworkPools(context, 'base');
}

export async function findCachedPool({ db }: BackendContext, pool: PoolRef) {
  const snapshot = await db
    .doc(`pools/${getPoolId('base', pool.poolAddress)}`)
    .get();
  return poolSchema.optional().parse(snapshot.data());
}

export async function getPricePoints({ db }: BackendContext, pool: PoolRef) {
  const snapshot = await db
    .doc(`priceHistories/${getPoolId('base', pool.poolAddress)}`)
    .get();
  return priceHistorySchema.optional().parse(snapshot.data())?.points ?? [];
}
