import { ALL_FOLDER_ID, type Folder, type Position } from '@rangebell/core';
import { useNavigation } from '@react-navigation/native';
import FolderPen from 'lucide-react-native/icons/folder-pen';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFolders } from '../../hooks/folders/useFolders';
import { useActivePositions } from '../../hooks/positions/useActivePositions';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import ConnectionBanner from '../common/ConnectionBanner';
import IconButton from '../common/IconButton';
import FolderTabs from './FolderTabs';
import NetworkBanner from './NetworkBanner';
import SortButton from './SortButton';
import SummaryCard from './SummaryCard';

type Props = {
  folder: Folder | null;
  positions: Position[];
  /** Drops the summary, to leave room for results above the keyboard. */
  isSearching: boolean;
};

function PositionListHeader({ folder, positions, isSearching }: Props) {
  const navigation = useNavigation<TabScreenProps<'Positions'>['navigation']>();
  const { data: activePositions = [], dataUpdatedAt } = useActivePositions();
  const { data: folders = [] } = useFolders();
  const hasPositions = activePositions.length > 0;

  return (
    <View>
      <View style={styles.cards}>
        <ConnectionBanner updatedAt={dataUpdatedAt} />
        <NetworkBanner />
        {hasPositions && !isSearching && (
          <SummaryCard
            title={folder ? 'Folder value' : 'Total value'}
            positions={positions}
          />
        )}
      </View>
      {(hasPositions || folders.length > 0) && (
        <View style={styles.toolbar}>
          <FolderTabs
            folderId={folder?.id ?? ALL_FOLDER_ID}
            onChange={folderId => navigation.setParams({ folderId })}
          />
          {folder ? (
            <IconButton
              icon={FolderPen}
              label="Edit folder"
              variant="plain"
              color="textSecondary"
              onPress={() =>
                navigation.navigate('Folder', { folderId: folder.id })
              }
            />
          ) : (
            hasPositions && <SortButton />
          )}
        </View>
      )}
    </View>
  );
}

export default memo(PositionListHeader);

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
  },
});
