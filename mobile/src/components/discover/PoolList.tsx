import type { Pool, PoolFilter } from '@rangebell/core';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useDevice } from '../../device';
import { useContentPadding } from '../../hooks/common/useContentPadding';
import { usePools } from '../../hooks/discover/usePools';
import { colors, spacing } from '../../theme';
import ConnectionBanner from '../common/ConnectionBanner';
import Divider from '../common/Divider';
import NextPageFooter from '../common/NextPageFooter';
import QueryFallback from '../common/QueryFallback';
import RetryCard from '../common/RetryCard';
import Toast from '../common/Toast';
import NoPoolsState from './NoPoolsState';
import PoolColumnHeadings from './PoolColumnHeadings';
import PoolRow from './PoolRow';
import PoolSortBar from './PoolSortBar';

type Props = {
  filter: PoolFilter;
  onChangeFilter: (changes: Partial<PoolFilter>) => void;
  onSelectPool: (pool: Pool) => void;
};

export default function PoolList({
  filter,
  onChangeFilter,
  onSelectPool,
}: Props) {
  const { RefreshControl } = useDevice();
  const contentPadding = useContentPadding();
  const listRef = useRef<FlashListRef<Pool>>(null);
  const { pools, firstPage, laterPages, pull } = usePools(filter);
  const updatedAt = Math.max(0, ...pools.map(pool => pool.updatedAt));

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter]);

  const header =
    firstPage.error && pools.length > 0 ? (
      <RetryCard
        title="Couldn't update pools"
        message={getErrorMessage(firstPage.error)}
        onRetry={firstPage.refetch}
      />
    ) : null;
  const emptyState = firstPage.isSuccess ? (
    <NoPoolsState
      filter={filter}
      onShowSmallPools={() => onChangeFilter({ includeSmallPools: true })}
    />
  ) : (
    <QueryFallback query={firstPage} subject="pools" />
  );
  return (
    <>
      <View style={styles.toolbar}>
        <ConnectionBanner updatedAt={updatedAt} />
        <PoolSortBar
          sortField={filter.sortField}
          updatedAt={updatedAt}
          onChange={sortField => onChangeFilter({ sortField })}
        />
        {pools.length > 0 && <PoolColumnHeadings />}
      </View>
      <FlashList
        ref={listRef}
        data={pools}
        keyExtractor={pool => pool.id}
        renderItem={({ item }) => (
          <PoolRow pool={item} onPress={onSelectPool} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          <NextPageFooter
            query={laterPages.query}
            subject="more pools"
            onRetry={laterPages.loadNextPage}
          />
        }
        onEndReached={laterPages.loadNextPage}
        refreshControl={
          <RefreshControl
            refreshing={pull.isRefreshing}
            onRefresh={pull.refresh}
            tintColor={colors.accent}
          />
        }
        // The default follows the first visible row to its new index after a re-sort.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={contentPadding}
      />
      {pull.notice !== undefined && <Toast message={pull.notice} />}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxs },
});
