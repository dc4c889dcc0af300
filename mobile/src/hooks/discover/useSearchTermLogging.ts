import { toLoggableSearchTerm } from '@rangebell/core';
import { useEffect } from 'react';
import { callFunction } from '../../api/callFunction';
import { useAccountMutation } from '../common/useAccountMutation';
import { useDebouncedValue } from '../common/useDebouncedValue';

const LOGGING_DELAY_MS = 1500;

/** Logs searchText once typing stops. A failure does not concern the user, so it is not shown. */
export function useSearchTermLogging(searchText: string): void {
  const term = toLoggableSearchTerm(
    useDebouncedValue(searchText, LOGGING_DELAY_MS),
  );
  const { mutate: logSearchTerm } = useAccountMutation({
    mutationFn: (session, request: { term: string }) =>
      callFunction(session, 'logSearchTerm', request),
  });

  useEffect(() => {
    if (term !== null) {
      logSearchTerm({ term });
    }
  }, [term, logSearchTerm]);
}
