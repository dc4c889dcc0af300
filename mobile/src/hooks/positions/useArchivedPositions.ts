import { ALL_FOLDER_ID, MINUTE_MS, type Folder } from '@rangebell/core';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { differenceBy, sumBy } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import {
  countArchivedPositions,
  fetchArchivePage,
} from '../../api/archivedPositions';
import { useAccount } from '../../store/useAccount';
import { getArchiveFilter } from '../../utils/getArchiveFilter';
import { countStoredPositions } from '../../utils/walletScans';
import { useFolderItems } from '../folders/useFolderItems';
import { useWallets } from '../wallets/useWallets';
import { useActivePositions } from './useActivePositions';

const ARCHIVE_QUERY_KEY = ['archivedPositions'];
export const ARCHIVE_PAGES_QUERY_KEY = [...ARCHIVE_QUERY_KEY, 'pages'];

const STALE_TIME_MS = 5 * MINUTE_MS;

/** Counts a folder's closed and emptied positions, and loads them in pages while isExpanded. */
export function useArchivedPositions(
  folder: Folder | null,
  isExpanded: boolean,
) {
  const queryClient = useQueryClient();
  const { getSession } = useAccount();
  const { data: activePositions = [] } = useActivePositions();
  const { data: items = [] } = useFolderItems();
  const { data: wallets = [] } = useWallets();
  const folderId = folder?.id ?? ALL_FOLDER_ID;
  const getFilter = () => getArchiveFilter(folder, activePositions, items);

  const { data: count = 0 } = useQuery({
    queryKey: [...ARCHIVE_QUERY_KEY, 'count', folderId],
    queryFn: async () =>
      countArchivedPositions(await getSession(), getFilter()),
    staleTime: STALE_TIME_MS,
  });
  const pagesQuery = useInfiniteQuery({
    queryKey: [...ARCHIVE_PAGES_QUERY_KEY, folderId],
    queryFn: async ({ pageParam }) =>
      fetchArchivePage(await getSession(), getFilter(), pageParam),
    initialPageParam: {},
    getNextPageParam: page => page.nextCursor,
    enabled: isExpanded,
    staleTime: STALE_TIME_MS,
  });

  // The archive has no listener. Any change to it also changes one of these counts.
  const storedCount = sumBy(wallets, countStoredPositions);
  useEffect(() => {
    queryClient.invalidateQueries({ queryKey: ARCHIVE_QUERY_KEY });
  }, [queryClient, storedCount, activePositions.length, items.length]);

  const pages = pagesQuery.data?.pages;
  const positions = useMemo(
    // A refilled position is active before the pages have been refetched.
    () =>
      pages
        ? differenceBy(
            pages.flatMap(page => page.positions),
            activePositions,
            ({ id }) => id,
          )
        : [],
    [pages, activePositions],
  );
  return { count, positions, pagesQuery };
}

export type Archive = ReturnType<typeof useArchivedPositions>;
