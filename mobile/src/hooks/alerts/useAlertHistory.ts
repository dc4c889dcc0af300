import type { AlertEvent } from '@rangebell/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import {
  ALERT_EVENTS_PAGE_SIZE,
  fetchOlderAlertEvents,
  listenToLatestAlertEvents,
} from '../../api/alerts';
import { useAccount } from '../../store/useAccount';
import { useLiveQuery } from '../common/useLiveQuery';

export const LATEST_ALERT_EVENTS_QUERY_KEY = ['latestAlertEvents'];

/** Undefined when `page` is not full, and so is the last one. */
function getNextCursor(page: AlertEvent[]) {
  return page[ALERT_EVENTS_PAGE_SIZE - 1];
}

/** The latest page is live and cached for offline use. Older pages are fetched on demand. */
export function useAlertHistory() {
  const { getSession } = useAccount();
  const latestPage = useLiveQuery({
    queryKey: LATEST_ALERT_EVENTS_QUERY_KEY,
    subscribe: listenToLatestAlertEvents,
  });
  const latestEvents = latestPage.data ?? [];
  const firstCursor = getNextCursor(latestEvents);

  const olderPages = useInfiniteQuery({
    queryKey: ['olderAlertEvents', firstCursor?.id],
    queryFn: async ({ pageParam }) =>
      pageParam ? fetchOlderAlertEvents(await getSession(), pageParam) : [],
    initialPageParam: firstCursor,
    getNextPageParam: getNextCursor,
    enabled: false,
    gcTime: 0,
    meta: { persist: false },
  });

  function loadOlderEvents() {
    const hasOlderEvents = olderPages.data
      ? olderPages.hasNextPage
      : firstCursor !== undefined;
    if (hasOlderEvents) {
      olderPages.fetchNextPage({ cancelRefetch: false });
    }
  }

  return {
    events: latestEvents.concat(...(olderPages.data?.pages ?? [])),
    latestPage,
    olderPages,
    loadOlderEvents,
  };
}
