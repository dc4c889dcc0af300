import type { Pool, PoolFilter } from '@rangebell/core';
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
import LoadingState from '../common/LoadingState';
import QueryFallback from '../common/QueryFallback';
import RetryCard from '../common/RetryCard';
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
  const { pools, firstPage, laterPages, loadNextPage, refresh } =
    usePools(filter);
  const updatedAt = Math.max(0, ...pools.map(pool => pool.updatedAt));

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
  const footer = laterPages.isFetching ? (
    <LoadingState label="Loading more pools" />
  ) : (
    laterPages.error && (
      <RetryCard
        title="Couldn't load more pools"
        message={getErrorMessage(laterPages.error)}
        onRetry={loadNextPage}
      />
    )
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
        ListFooterComponent={footer}
        onEndReached={loadNextPage}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={() => refresh.mutate()}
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
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxs },
});
