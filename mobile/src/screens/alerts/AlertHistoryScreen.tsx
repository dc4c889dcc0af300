import { ALERT_EVENT_RETENTION_DAYS } from '@rangebell/core';
import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import { getErrorMessage } from '../../api/errors';
import AlertEventRow from '../../components/alerts/AlertEventRow';
import ConnectionBanner from '../../components/common/ConnectionBanner';
import Divider from '../../components/common/Divider';
import EmptyState from '../../components/common/EmptyState';
import LoadingState from '../../components/common/LoadingState';
import QueryFallback from '../../components/common/QueryFallback';
import RetryCard from '../../components/common/RetryCard';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useAlertHistory } from '../../hooks/alerts/useAlertHistory';
import { useContentPadding } from '../../hooks/common/useContentPadding';
import type { RootStackScreenProps } from '../../navigation/types';

type Props = RootStackScreenProps<'AlertHistory'>;

export default function AlertHistoryScreen({ navigation }: Props) {
  const history = useAlertHistory();
  const contentPadding = useContentPadding();

  function openPosition(positionId: string) {
    navigation.navigate('PositionDetail', { positionId });
  }

  function loadNextPage() {
    if (history.hasNextPage) {
      history.fetchNextPage({ cancelRefetch: false });
    }
  }

  const header = (
    <>
      <ConnectionBanner updatedAt={history.dataUpdatedAt} />
      {history.isRefetchError && (
        <RetryCard
          title="Couldn't check for new alerts"
          message={getErrorMessage(history.error)}
          onRetry={history.refetch}
        />
      )}
    </>
  );
  const emptyState = history.data ? (
    <EmptyState
      icon={Bell}
      title="No alerts yet"
      message="When a position leaves its range or returns to it, you'll see it here."
    />
  ) : (
    <QueryFallback query={history} subject="alerts" />
  );
  const footer = history.isFetchingNextPage ? (
    <LoadingState label="Loading older alerts" />
  ) : history.isFetchNextPageError ? (
    <RetryCard
      title="Couldn't load older alerts"
      message={getErrorMessage(history.error)}
      onRetry={loadNextPage}
    />
  ) : null;

  return (
    <ScreenFrame>
      <ScreenHeader
        title="Alert history"
        subtitle={`Last ${ALERT_EVENT_RETENTION_DAYS} days`}
        onBack={navigation.goBack}
      />
      <FlashList
        data={history.data}
        keyExtractor={event => event.id}
        renderItem={({ item }) => (
          <AlertEventRow event={item} onPress={openPosition} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
        onEndReached={loadNextPage}
        // The default would insert new alerts above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        indicatorStyle="white"
        contentContainerStyle={contentPadding}
      />
    </ScreenFrame>
  );
}
