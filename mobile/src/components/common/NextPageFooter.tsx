import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { getErrorMessage } from '../../api/errors';
import Banner from './Banner';
import LoadingState from './LoadingState';
import RetryCard from './RetryCard';

type Props = {
  query: Pick<UseInfiniteQueryResult, 'error' | 'isFetching' | 'isPaused'>;
  /** A plural noun phrase, such as "more pools". */
  subject: string;
  onRetry: () => void;
};

/** The loading, offline or error state of a list's next page. Renders nothing otherwise. */
export default function NextPageFooter({ query, subject, onRetry }: Props) {
  if (query.isFetching) {
    return <LoadingState label={`Loading ${subject}`} />;
  }
  if (query.isPaused) {
    return (
      <Banner
        icon={WifiOff}
        tone="neutral"
        message="More will load when your connection is back."
      />
    );
  }
  return (
    query.error && (
      <RetryCard
        title={`Couldn't load ${subject}`}
        message={getErrorMessage(query.error)}
        onRetry={onRetry}
      />
    )
  );
}
