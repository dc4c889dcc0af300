import { orderBy, uniq } from 'es-toolkit';
import type { Pool } from '../documents';
import type { DexId, NetworkId } from '../networks';
import { getPoolSearchKeys } from './poolSearch';

/** Pools with a lower or unknown TVL are hidden by default. */
export const SMALL_POOL_TVL_USD = 10_000;

export type PoolSortField = 'tvlUsd' | 'volume24hUsd' | 'feeApr';

export type PoolFilter = {
  network: NetworkId | null;
  dex: DexId | null;
  /** From toPoolSearchKey. An empty key matches every pool. */
  searchKey: string;
  includeSmallPools: boolean;
  sortField: PoolSortField;
};

export const DEFAULT_POOL_FILTER: PoolFilter = {
  network: null,
  dex: null,
  searchKey: '',
  includeSmallPools: false,
  sortField: 'tvlUsd',
};

/** Each field sorts in descending order with unknown values last. TVL breaks ties. */
export function getPoolSortFields(filter: PoolFilter): PoolSortField[] {
  return uniq([filter.sortField, 'tvlUsd']);
}

function matchesFilter(pool: Pool, filter: PoolFilter): boolean {
  const { network, dex, searchKey, includeSmallPools } = filter;
  return (
    (network === null || pool.network === network) &&
    (dex === null || pool.dex === dex) &&
    (includeSmallPools || (pool.tvlUsd ?? 0) >= SMALL_POOL_TVL_USD) &&
    (searchKey === '' || getPoolSearchKeys(pool).includes(searchKey))
  );
}

/** Applies filter to pools in memory, as the Firestore query does to the whole cache. */
export function filterPools(pools: Pool[], filter: PoolFilter): Pool[] {
  return orderBy(
    pools.filter(pool => matchesFilter(pool, filter)),
    getPoolSortFields(filter).map(field => (pool: Pool) => pool[field] ?? -1),
    ['desc'],
  );
}
