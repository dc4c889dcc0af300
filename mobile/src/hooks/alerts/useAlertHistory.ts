import {
  ALERT_EVENTS_PAGE_SIZE,
  fetchOlderAlertEvents,
  listenToLatestAlertEvents,
} from '../../api/alerts';
import { useLaterPages } from '../common/useLaterPages';
import { useLiveQuery } from '../common/useLiveQuery';

export const LATEST_ALERT_EVENTS_QUERY_KEY = ['latestAlertEvents'];

/** The latest page is live and cached for offline use. Older pages are fetched on demand. */
export function useAlertHistory() {
  const latestPage = useLiveQuery({
    queryKey: LATEST_ALERT_EVENTS_QUERY_KEY,
    subscribe: listenToLatestAlertEvents,
  });
  const olderPages = useLaterPages({
    queryKey: ['olderAlertEvents'],
    firstPage: latestPage.data,
    pageSize: ALERT_EVENTS_PAGE_SIZE,
    fetchPage: fetchOlderAlertEvents,
  });

  return { events: olderPages.items, latestPage, olderPages };
}
