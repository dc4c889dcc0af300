import type { Pool, PoolFilter } from '@rangebell/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { fetchPoolPage, POOL_PAGE_SIZE } from '../../api/pools';
import { useAccount } from '../../store/useAccount';
import { useAccountMutation } from '../common/useAccountMutation';
import { useFirstPoolPage } from './useFirstPoolPage';

/** Returns the last pool of a full page, and undefined for the final page. */
function getPageCursor(page: Pool[] | undefined): Pool | undefined {
  return page?.[POOL_PAGE_SIZE - 1];
}

/**
 * The later pages are a query of their own that is never persisted or
 * refetched, so opening Discover reads one page however far the user once scrolled.
 */
export function usePools(filter: PoolFilter) {
  const { getSession } = useAccount();
  const firstPage = useFirstPoolPage(filter);
  const cursor = firstPage.isPlaceholderData
    ? undefined
    : getPageCursor(firstPage.data);
  const laterPages = useInfiniteQuery({
    queryKey: ['pools', 'laterPages', filter, cursor],
    queryFn: async ({ pageParam }) =>
      fetchPoolPage(await getSession(), filter, pageParam),
    initialPageParam: cursor,
    getNextPageParam: (page: Pool[]) => getPageCursor(page),
    enabled: false,
    gcTime: 0,
    meta: { persist: false },
  });

  // A pool whose figures change between two requests can be on both pages.
  const pools = useMemo(() => {
    const pages = [firstPage.data ?? [], ...(laterPages.data?.pages ?? [])];
    return uniqBy(pages.flat(), pool => pool.id);
  }, [firstPage.data, laterPages.data]);

  function loadNextPage() {
    const hasNextPage = laterPages.data
      ? laterPages.hasNextPage
      : cursor !== undefined;
    if (hasNextPage) {
      laterPages.fetchNextPage({ cancelRefetch: false });
    }
  }

  // A mutation, so that the spinner follows the user's pull and not background refetches.
  const refresh = useAccountMutation({ mutationFn: () => firstPage.refetch() });

  return { pools, firstPage, laterPages, loadNextPage, refresh };
}
