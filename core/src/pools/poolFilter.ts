import type { DexId, NetworkId } from '../networks';

/** Pools with a lower or unknown TVL are hidden by default. */
export const SMALL_POOL_TVL_USD = 10_000;

export const POOL_SORT_FIELDS = ['tvlUsd', 'volume24hUsd', 'feeApr'] as const;
export type PoolSortField = (typeof POOL_SORT_FIELDS)[number];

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
