import { getFolderMembers, type Position } from '@rangebell/core';
import { partition } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useFolderItems } from '../../hooks/folders/useFolderItems';
import { useFolders } from '../../hooks/folders/useFolders';
import { useRemoveFromFolder } from '../../hooks/folders/useRemoveFromFolder';
import { sizes, spacing } from '../../theme';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import MutationErrorBanner from '../common/MutationErrorBanner';
import { FOLDER_KIND_DETAILS } from '../folders/folderKinds';

type Props = { position: Position };

/** Manual folders are removable chips. Rule folders fill themselves, so they are only named. */
export default function FolderChipsRow({ position }: Props) {
  const { data: folders = [] } = useFolders();
  const { data: items = [] } = useFolderItems();
  const removal = useRemoveFromFolder();
  const parentFolders = folders.filter(
    folder => getFolderMembers(folder, [position], items).length > 0,
  );
  const [manualFolders, ruleFolders] = partition(
    parentFolders,
    folder => folder.kind === 'manual',
  );

  return (
    <>
      <ListRow
        title="Folders"
        trailing={
          <View style={styles.folders}>
            {parentFolders.length === 0 && (
              <AppText color="textSecondary">None</AppText>
            )}
            {ruleFolders.map(folder => (
              <View key={folder.id} style={styles.ruleFolder}>
                <Icon icon={FOLDER_KIND_DETAILS[folder.kind].icon} size="xs" />
                <AppText
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={1}
                  style={styles.ruleName}
                >
                  {folder.name}
                </AppText>
              </View>
            ))}
            {manualFolders.map(folder => (
              <Chip
                key={folder.id}
                label={folder.name}
                aria-label={`Remove from ${folder.name}`}
                icon={X}
                onPress={() =>
                  removal.mutate({
                    folderId: folder.id,
                    positionId: position.id,
                  })
                }
              />
            ))}
          </View>
        }
      />
      <MutationErrorBanner mutation={removal} style={styles.error} />
    </>
  );
}

const styles = StyleSheet.create({
  folders: {
    width: '68%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  ruleFolder: {
    maxWidth: '100%',
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  ruleName: { flexShrink: 1 },
  error: { marginBottom: spacing.md },
});
