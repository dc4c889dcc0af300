import { ALERT_EVENT_RETENTION_DAYS } from '@rangebell/core';
import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import AlertEventRow from '../../components/alerts/AlertEventRow';
import ConnectionBanner from '../../components/common/ConnectionBanner';
import Divider from '../../components/common/Divider';
import EmptyState from '../../components/common/EmptyState';
import NextPageFooter from '../../components/common/NextPageFooter';
import QueryFallback from '../../components/common/QueryFallback';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useAlertHistory } from '../../hooks/alerts/useAlertHistory';
import { useContentPadding } from '../../hooks/common/useContentPadding';
import type { RootStackScreenProps } from '../../navigation/types';

type Props = RootStackScreenProps<'AlertHistory'>;

export default function AlertHistoryScreen({ navigation }: Props) {
  const { events, latestPage, olderPages } = useAlertHistory();
  const contentPadding = useContentPadding();

  function openPosition(positionId: string) {
    navigation.navigate('PositionDetail', { positionId });
  }

  const emptyState = latestPage.data ? (
    <EmptyState
      icon={Bell}
      title="No alerts yet"
      message="When a position leaves its range or returns to it, you'll see it here."
    />
  ) : (
    <QueryFallback query={latestPage} subject="alerts" />
  );

  return (
    <ScreenFrame>
      <ScreenHeader
        title="Alert history"
        subtitle={`Last ${ALERT_EVENT_RETENTION_DAYS} days`}
        onBack={navigation.goBack}
      />
      <FlashList
        data={events}
        keyExtractor={event => event.id}
        renderItem={({ item }) => (
          <AlertEventRow event={item} onPress={openPosition} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <ConnectionBanner updatedAt={latestPage.dataUpdatedAt} />
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          <NextPageFooter
            query={olderPages.query}
            subject="older alerts"
            onRetry={olderPages.loadNextPage}
          />
        }
        onEndReached={olderPages.loadNextPage}
        // The default would insert new alerts above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        indicatorStyle="white"
        contentContainerStyle={contentPadding}
      />
    </ScreenFrame>
  );
}
