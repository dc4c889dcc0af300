import {
  DAY_MS,
  DEFAULT_POOL_FILTER,
  filterPools,
  MINUTE_MS,
  type Pool,
  type PoolFilter,
} from '@rangebell/core';
import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { isEqual, orderBy, uniqBy } from 'es-toolkit';
import { useCallback } from 'react';
import { fetchPoolPage } from '../../api/pools';
import { useAccount } from '../../store/useAccount';

const QUERY_KEY_PREFIX = ['pools', 'firstPage'];
const STALE_TIME_MS = MINUTE_MS;

export function getFirstPoolPageKey(filter: PoolFilter) {
  return [...QUERY_KEY_PREFIX, filter];
}

/** Applies filter to the pools that other filters have loaded. */
function findCachedPools(queryClient: QueryClient, filter: PoolFilter) {
  const cachedPools = queryClient
    .getQueriesData<Pool[]>({ queryKey: QUERY_KEY_PREFIX })
    .flatMap(([, pools]) => pools ?? []);
  const newestPools = uniqBy(
    orderBy(cachedPools, ['updatedAt'], ['desc']),
    pool => pool.id,
  );
  const matchingPools = filterPools(newestPools, filter);
  return matchingPools.length > 0 ? matchingPools : undefined;
}

/** Shows matching cached pools until the server answers, so that filters and search also work offline. */
export function useFirstPoolPage(filter: PoolFilter) {
  const { getSession } = useAccount();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const placeholderData = useCallback(
    () => findCachedPools(queryClient, filter),
    [queryClient, filter],
  );

  return useQuery({
    queryKey: getFirstPoolPageKey(filter),
    queryFn: async () => fetchPoolPage(await getSession(), filter),
    placeholderData,
    subscribed: isFocused,
    staleTime: STALE_TIME_MS,
    gcTime: isEqual(filter, DEFAULT_POOL_FILTER) ? Infinity : DAY_MS,
    meta: { persist: filter.searchKey === '' },
  });
}
