import {
  formatDuration,
  REFRESH_INTERVAL_MS,
  SECOND_MS,
} from '@rangebell/core';
import { REFRESH_TIMEOUT_MS } from '../../api/positionRefresh';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { useAutoRefresh } from './useAutoRefresh';

function describeAge(refreshedAt: number): string {
  return `Updated ${formatDuration(Math.max(Date.now() - refreshedAt, SECOND_MS))} ago`;
}

/** A pull inside the rate limit reports the age of the last refresh. */
export function usePositionRefresh() {
  const { data: lastRefreshedAt, isFetching, refetch } = useAutoRefresh();

  async function refreshOrDescribeAge(): Promise<string | undefined> {
    const pulledAt = Date.now();
    if (
      !isFetching &&
      lastRefreshedAt &&
      pulledAt - lastRefreshedAt < REFRESH_INTERVAL_MS
    ) {
      return describeAge(lastRefreshedAt);
    }
    // cancelRefetch: false joins a running request.
    const { data: refreshedAt } = await refetch({
      cancelRefetch: false,
      throwOnError: true,
    });
    return refreshedAt && refreshedAt < pulledAt
      ? describeAge(refreshedAt)
      : undefined;
  }

  return usePullToRefresh(refreshOrDescribeAge, REFRESH_TIMEOUT_MS);
}
