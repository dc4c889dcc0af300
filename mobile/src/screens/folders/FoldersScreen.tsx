import { MAX_PINNED_FOLDERS, type Folder } from '@rangebell/core';
import { partition } from 'es-toolkit';
import FolderIcon from 'lucide-react-native/icons/folder';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import ConnectionBanner from '../../components/common/ConnectionBanner';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import ListCard from '../../components/common/ListCard';
import MutationErrorBanner from '../../components/common/MutationErrorBanner';
import QueryFallback from '../../components/common/QueryFallback';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import SectionHeader from '../../components/common/SectionHeader';
import EditFolderSheet from '../../components/folders/EditFolderSheet';
import FolderRow from '../../components/folders/FolderRow';
import NewFolderSheet from '../../components/folders/NewFolderSheet';
import { useDeleteFolder } from '../../hooks/folders/useDeleteFolder';
import { useFolders } from '../../hooks/folders/useFolders';
import { usePinFolder } from '../../hooks/folders/usePinFolder';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

type Props = TabScreenProps<'Folders'>;

export default function FoldersScreen({ navigation }: Props) {
  const foldersQuery = useFolders();
  const folders = foldersQuery.data ?? [];
  const { togglePin, pinUpdate, refusalMessage } = usePinFolder(folders);
  const { deletion, confirmDeletion } = useDeleteFolder();
  const [isCreating, setIsCreating] = useState(false);
  const [editedFolder, setEditedFolder] = useState<Folder | null>(null);
  const [pinnedFolders, otherFolders] = partition(
    folders,
    folder => folder.pinned,
  );

  function renderRow(folder: Folder) {
    return (
      <FolderRow
        key={folder.id}
        folder={folder}
        onPress={() => navigation.navigate('Folder', { folderId: folder.id })}
        onTogglePin={() => togglePin(folder)}
        onEdit={() => setEditedFolder(folder)}
      />
    );
  }

  return (
    <ScreenFrame>
      <ScreenHeader title="Folders">
        <IconButton
          icon={Plus}
          label="New folder"
          onPress={() => setIsCreating(true)}
        />
      </ScreenHeader>
      <ConnectionBanner
        updatedAt={foldersQuery.dataUpdatedAt}
        style={styles.banner}
      />
      <MutationErrorBanner mutation={pinUpdate} style={styles.banner} />
      <MutationErrorBanner mutation={deletion} style={styles.banner} />
      {refusalMessage !== undefined && (
        <Banner icon={Pin} message={refusalMessage} style={styles.banner} />
      )}
      <ScreenScrollView>
        {!foldersQuery.data && (
          <QueryFallback query={foldersQuery} subject="folders" />
        )}
        {foldersQuery.data?.length === 0 && (
          <EmptyState
            icon={FolderIcon}
            title="No folders yet"
            message="Group positions by hand, or by status, network, exchange or wallet. A widget can show any folder."
            action={{
              title: 'Create a folder',
              onPress: () => setIsCreating(true),
            }}
          />
        )}
        {pinnedFolders.length > 0 && (
          <>
            <SectionHeader title="Pinned">
              <AppText variant="caption" color="textSecondary">
                {pinnedFolders.length} of {MAX_PINNED_FOLDERS}
              </AppText>
            </SectionHeader>
            <ListCard>{pinnedFolders.map(renderRow)}</ListCard>
          </>
        )}
        {otherFolders.length > 0 && (
          <>
            <SectionHeader
              title={
                pinnedFolders.length > 0 ? 'Other folders' : 'Your folders'
              }
            />
            <ListCard>{otherFolders.map(renderRow)}</ListCard>
          </>
        )}
      </ScreenScrollView>
      {isCreating && <NewFolderSheet onClose={() => setIsCreating(false)} />}
      {editedFolder && (
        <EditFolderSheet
          folder={editedFolder}
          onDelete={() => confirmDeletion(editedFolder)}
          onClose={() => setEditedFolder(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
