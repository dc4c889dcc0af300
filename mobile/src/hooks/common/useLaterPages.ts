import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { Session } from '../../api/firebase';
import { useAccount } from '../../store/useAccount';

type Cursor<Item> = { previousItem: Item } | null;

type Options<Item> = {
  queryKey: QueryKey;
  firstPage: Item[] | undefined;
  pageSize: number;
  fetchPage: (session: Session, previousItem: Item) => Promise<Item[]>;
};

/**
 * Appends pages to firstPage on demand. They are never persisted or refetched, so
 * opening a list reads one page however far the user once scrolled.
 */
export function useLaterPages<Item extends { id: string }>({
  queryKey,
  firstPage,
  pageSize,
  fetchPage,
}: Options<Item>) {
  const { getSession } = useAccount();

  /** A page that is not full is the last one. */
  function getNextCursor(page: Item[]): Cursor<Item> {
    const previousItem = page[pageSize - 1];
    return previousItem ? { previousItem } : null;
  }

  const firstCursor = getNextCursor(firstPage ?? []);

  const query = useInfiniteQuery({
    queryKey: [...queryKey, firstCursor],
    queryFn: async ({ pageParam }) =>
      pageParam ? fetchPage(await getSession(), pageParam.previousItem) : [],
    initialPageParam: firstCursor,
    getNextPageParam: getNextCursor,
    enabled: false,
    gcTime: 0,
    meta: { persist: false },
  });

  // An item whose sort value changes between two requests can be on both pages.
  const items = useMemo(
    () =>
      uniqBy(
        [firstPage ?? [], ...(query.data?.pages ?? [])].flat(),
        item => item.id,
      ),
    [firstPage, query.data],
  );

  function loadNextPage() {
    const hasNextPage = query.data ? query.hasNextPage : firstCursor !== null;
    if (hasNextPage) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return { items, query, loadNextPage };
}
