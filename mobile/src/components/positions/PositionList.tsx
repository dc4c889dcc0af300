import {
  isClosedFolder,
  searchPositions,
  type Folder,
  type Position,
} from '@rangebell/core';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device';
import { useContentPadding } from '../../hooks/common/useContentPadding';
import { useFolderPositions } from '../../hooks/positions/useFolderPositions';
import { usePositionGroups } from '../../hooks/positions/usePositionGroups';
import { usePositionRefresh } from '../../hooks/positions/usePositionRefresh';
import { useWalletNames } from '../../hooks/wallets/useWalletNames';
import { useWallets } from '../../hooks/wallets/useWallets';
import { usePreference } from '../../store/preferences';
import { colors } from '../../theme';
import Divider from '../common/Divider';
import Toast from '../common/Toast';
import ArchiveFooter from './ArchiveFooter';
import { buildListItems, type ListItem } from './buildListItems';
import GroupHeader from './GroupHeader';
import PositionListEmpty from './PositionListEmpty';
import PositionListHeader from './PositionListHeader';
import PositionRow from './PositionRow';

type Props = {
  /** Null is "All". */
  folder: Folder | null;
  searchQuery: string;
  isSearching: boolean;
};

/** About two rows. Every row within it re-renders on a folder switch or keystroke. */
const DRAW_DISTANCE = 200;

const HIDDEN_NOTE =
  "These tokens are named like web addresses, a common scam. Don't visit them. Hidden positions never send alerts.";

function PositionList({ folder, searchQuery, isSearching }: Props) {
  const navigation = useNavigation();
  const { RefreshControl } = useDevice();
  const contentPadding = useContentPadding();
  const { isRefreshing, refresh, notice } = usePositionRefresh();
  const [sort] = usePreference('positionSort');
  const { data: wallets = [] } = useWallets();
  const walletNames = useWalletNames();
  const folderPositions = useFolderPositions(folder);
  const matches = useMemo(
    () => searchPositions(folderPositions, searchQuery, wallets),
    [folderPositions, searchQuery, wallets],
  );
  const groups = usePositionGroups(folder, searchQuery);
  const { closed, hidden } = groups;

  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [folder?.id, searchQuery]);

  const openPosition = useCallback(
    (positionId: string) =>
      navigation.navigate('PositionDetail', { positionId }),
    [navigation],
  );

  const elementsByName = {
    empty: (
      <PositionListEmpty
        folder={folder}
        hasSearchQuery={searchQuery !== ''}
        hasClosedPositions={closed.archive.count > 0}
      />
    ),
    closedHeader: (
      <GroupHeader
        title="Closed"
        note={
          searchQuery
            ? `Matches among those loaded: ${closed.positions.length}`
            : undefined
        }
        count={closed.archive.count}
        isExpanded={closed.isExpanded}
        onToggle={closed.onToggle}
      />
    ),
    closedFooter: <ArchiveFooter archive={closed.archive} />,
    hiddenHeader: (
      <GroupHeader
        title="Hidden"
        count={hidden.positions.length}
        note={HIDDEN_NOTE}
        isExpanded={hidden.isExpanded}
        onToggle={hidden.onToggle}
      />
    ),
  };

  const renderPosition = (position: Position) => (
    <>
      <PositionRow
        position={position}
        walletName={walletNames.get(position.walletId)}
        showsFees={folder === null && sort === 'fees'}
        onPress={openPosition}
      />
      <Divider />
    </>
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={buildListItems(matches, groups, isClosedFolder(folder))}
        keyExtractor={item => (typeof item === 'string' ? item : item.id)}
        getItemType={item => (typeof item === 'string' ? item : 'position')}
        renderItem={({ item }) =>
          typeof item === 'string' ? elementsByName[item] : renderPosition(item)
        }
        ListHeaderComponent={
          <PositionListHeader
            folder={folder}
            positions={folderPositions}
            isSearching={isSearching}
          />
        }
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.accent}
          />
        }
        // Anchoring would follow a row that the sort moves, and scroll a new exit out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        drawDistance={DRAW_DISTANCE}
        contentContainerStyle={contentPadding}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
      />
      {notice !== undefined && <Toast message={notice} />}
    </View>
  );
}

export default memo(PositionList);

const styles = StyleSheet.create({ container: { flex: 1 } });
