import { getFolderPositions } from '@rangebell/core';
import FolderX from 'lucide-react-native/icons/folder-x';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ConnectionBanner from '../../components/common/ConnectionBanner';
import EmptyState from '../../components/common/EmptyState';
import QueryFallback from '../../components/common/QueryFallback';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';
import AddPositionsSheet from '../../components/folders/AddPositionsSheet';
import FolderFooter from '../../components/folders/FolderFooter';
import FolderHeader from '../../components/folders/FolderHeader';
import FolderPositionList from '../../components/folders/FolderPositionList';
import { useFolderItems } from '../../hooks/folders/useFolderItems';
import { useFolders } from '../../hooks/folders/useFolders';
import { useActivePositions } from '../../hooks/positions/useActivePositions';
import type { RootStackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

type Props = RootStackScreenProps<'Folder'>;

export default function FolderScreen({ route, navigation }: Props) {
  const folder = useFolders().data?.find(
    ({ id }) => id === route.params.folderId,
  );
  const positionsQuery = useActivePositions();
  const itemsQuery = useFolderItems();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  const closePicker = () => setIsPickerOpen(false);
  const positions = useMemo(
    () =>
      folder &&
      positionsQuery.data &&
      itemsQuery.data &&
      getFolderPositions(folder, positionsQuery.data, itemsQuery.data),
    [folder, positionsQuery.data, itemsQuery.data],
  );

  if (!folder) {
    return (
      <ScreenFrame>
        <ScreenHeader title="Folder" onBack={navigation.goBack} />
        <EmptyState icon={FolderX} title="This folder was deleted" />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame>
      <FolderHeader
        folder={folder}
        onBack={navigation.goBack}
        onAddPositions={openPicker}
      />
      <ConnectionBanner
        updatedAt={positionsQuery.dataUpdatedAt}
        style={styles.notice}
      />
      {positions ? (
        <FolderPositionList
          folder={folder}
          positions={positions}
          footer={
            <FolderFooter
              folder={folder}
              isEmpty={positions.length === 0}
              onAddPositions={openPicker}
            />
          }
        />
      ) : (
        <View style={styles.notice}>
          <QueryFallback
            query={positionsQuery.data ? itemsQuery : positionsQuery}
            subject="positions"
          />
        </View>
      )}
      {isPickerOpen && (
        <AddPositionsSheet folder={folder} onClose={closePicker} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
