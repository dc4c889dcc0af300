import type { PoolFilter } from '@rangebell/core';
import { fetchPoolPage, POOL_PAGE_SIZE } from '../../api/pools';
import { useLaterPages } from '../common/useLaterPages';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { useFirstPoolPage } from './useFirstPoolPage';

export function usePools(filter: PoolFilter) {
  const firstPage = useFirstPoolPage(filter);
  const laterPages = useLaterPages({
    queryKey: ['pools', 'laterPages', filter],
    firstPage: firstPage.data,
    pageSize: POOL_PAGE_SIZE,
    fetchPage: (session, previousPool) =>
      fetchPoolPage(session, filter, previousPool),
  });
  const pull = usePullToRefresh(async () => {
    await firstPage.refetch();
  });

  return { pools: laterPages.items, firstPage, laterPages, pull };
}
