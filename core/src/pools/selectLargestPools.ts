import { groupBy, orderBy } from 'es-toolkit';
import { isHiddenPosition } from '../positions';
import { isPriceReliable, toPoolDescriptor } from '../range';
import type { Pricing } from './derivePricing';
import type { PoolSnapshot } from './PoolReader';
import { getTvlUsd } from './poolValues';

export const MAX_POOLS_PER_EXCHANGE = 200;

export type ValuedPool = PoolSnapshot & { tvlUsd: number | null };

/** Keeps each exchange's largest pools, with unknown TVL last. Drained and spam pools are dropped. */
export function selectLargestPools(
  pricing: Pricing,
  pools: PoolSnapshot[],
): ValuedPool[] {
  const valuedPools = pools
    .filter(isPriceReliable)
    .filter(pool => !isHiddenPosition(toPoolDescriptor(pricing.network, pool)))
    .map(pool => ({ ...pool, tvlUsd: getTvlUsd(pricing, pool) }));
  const sortedPools = orderBy(
    valuedPools,
    [pool => pool.tvlUsd ?? -1],
    ['desc'],
  );
  return Object.values(groupBy(sortedPools, pool => pool.dex)).flatMap(
    exchangePools => exchangePools.slice(0, MAX_POOLS_PER_EXCHANGE),
  );
}
