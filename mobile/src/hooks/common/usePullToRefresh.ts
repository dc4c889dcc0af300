import { SECOND_MS } from '@rangebell/core';
import { useEffect } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useAccountMutation } from './useAccountMutation';

const NOTICE_DURATION_MS = 3 * SECOND_MS;

/**
 * isRefreshing follows the user's pull and ignores background refetches. notice briefly
 * holds the error, or the message that refreshData returned.
 */
export function usePullToRefresh(
  refreshData: () => Promise<string | undefined>,
  timeoutMs?: number,
) {
  const pull = useAccountMutation({ mutationFn: refreshData, timeoutMs });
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
