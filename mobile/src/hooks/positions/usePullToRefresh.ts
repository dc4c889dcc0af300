import {
  formatDuration,
  REFRESH_INTERVAL_MS,
  SECOND_MS,
} from '@rangebell/core';
import { useEffect } from 'react';
import { getErrorMessage } from '../../api/errors';
import { REFRESH_TIMEOUT_MS } from '../../api/positionRefresh';
import { useAccountMutation } from '../common/useAccountMutation';
import { useAutoRefresh } from './useAutoRefresh';

const NOTICE_DURATION_MS = 3 * SECOND_MS;

function describeAge(refreshedAt: number): string {
  return `Updated ${formatDuration(Math.max(Date.now() - refreshedAt, SECOND_MS))} ago`;
}

/** notice briefly says why a pull did not refresh: offline, failed, or inside the rate limit. */
export function usePullToRefresh() {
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

  const pull = useAccountMutation({
    mutationFn: refreshOrDescribeAge,
    timeoutMs: REFRESH_TIMEOUT_MS,
  });
  const { reset, submittedAt } = pull;
  const notice = pull.error ? getErrorMessage(pull.error) : pull.data;

  useEffect(() => {
    if (notice !== undefined) {
      const timer = setTimeout(reset, NOTICE_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [notice, submittedAt, reset]);

  return { isRefreshing: pull.isPending, refresh: () => pull.mutate(), notice };
}
