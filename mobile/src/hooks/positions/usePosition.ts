import type { Position } from '@rangebell/core';
import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type { ArchivePage } from '../../api/archivedPositions';
import { listenToPosition } from '../../api/positions';
import { useLiveQuery } from '../common/useLiveQuery';
import { useActivePositions } from './useActivePositions';
import { ARCHIVE_PAGES_QUERY_KEY } from './useArchivedPositions';

function findInArchiveCache(
  queryClient: QueryClient,
  positionId: string,
): Position | undefined {
  return queryClient
    .getQueriesData<InfiniteData<ArchivePage>>({
      queryKey: ARCHIVE_PAGES_QUERY_KEY,
    })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.positions)
    .find(position => position.id === positionId);
}

/** position is undefined until known, and null once the server reports that it does not exist. */
export function usePosition(positionId: string) {
  const queryClient = useQueryClient();
  const { data: activePositions } = useActivePositions();
  const query = useLiveQuery<Position | null>({
    queryKey: ['position', positionId],
    subscribe: (session, observer) =>
      listenToPosition(session, positionId, observer),
    persist: false,
  });

  const position =
    activePositions?.find(({ id }) => id === positionId) ??
    (query.data === undefined
      ? findInArchiveCache(queryClient, positionId)
      : query.data);
  return { position, query };
}
