import type { AlertEvent } from '@rangebell/core';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { ALERT_EVENTS_PAGE_SIZE, fetchAlertEvents } from '../../api/alerts';
import { useAccount } from '../../store/useAccount';

export const ALERT_HISTORY_QUERY_KEY = ['alertHistory'];

type AlertPages = InfiniteData<AlertEvent[]>;

function flattenPages({ pages }: AlertPages) {
  return pages.flat();
}

function keepFirstPage(data: AlertPages | undefined) {
  return data && data.pages.length > 1
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : undefined;
}

export function useAlertHistory() {
  const queryClient = useQueryClient();
  const { getSession } = useAccount();

  // Every cached page would be persisted, and read again on the next visit.
  useEffect(
    () => () => {
      queryClient.setQueryData(ALERT_HISTORY_QUERY_KEY, keepFirstPage);
    },
    [queryClient],
  );

  return useInfiniteQuery({
    queryKey: ALERT_HISTORY_QUERY_KEY,
    queryFn: async ({ pageParam }: { pageParam: AlertEvent | null }) =>
      fetchAlertEvents(await getSession(), pageParam),
    initialPageParam: null,
    getNextPageParam: events => events[ALERT_EVENTS_PAGE_SIZE - 1],
    select: flattenPages,
    staleTime: 0,
  });
}
