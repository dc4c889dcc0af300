import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { getErrorMessage } from '../../api/errors';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';
import RetryCard from './RetryCard';

type Props = {
  query: Pick<UseQueryResult, 'error' | 'isPaused'> & {
    refetch: () => unknown;
  };
  /** A plural noun, such as "wallets". */
  subject: string;
};

/** The loading, offline or error state of a query that has no data yet. */
export default function QueryFallback({ query, subject }: Props) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        title={`No saved ${subject}`}
        message="They will load when your connection is back."
      />
    );
  }
  if (query.error) {
    return (
      <RetryCard
        title={`Couldn't load ${subject}`}
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  return <LoadingState label={`Loading ${subject}`} />;
}
