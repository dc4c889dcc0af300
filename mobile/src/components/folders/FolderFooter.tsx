import { isClosedFolder, type Folder } from '@rangebell/core';
import { useNavigation } from '@react-navigation/native';
import EmptyState from '../common/EmptyState';
import TextButton from '../common/TextButton';
import { FOLDER_KIND_DETAILS } from './folderKinds';

type Props = { folder: Folder; isEmpty: boolean; onAddPositions: () => void };

export default function FolderFooter({
  folder,
  isEmpty,
  onAddPositions,
}: Props) {
  const navigation = useNavigation();
  const { icon } = FOLDER_KIND_DETAILS[folder.kind];
  const showInPositions = {
    title: 'Show in Positions',
    onPress: () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Positions', params: { folderId: folder.id } },
        { pop: true },
      ),
  };

  if (!isEmpty) {
    return <TextButton {...showInPositions} />;
  }
  if (isClosedFolder(folder)) {
    return (
      <EmptyState
        icon={icon}
        title="Nothing left to collect"
        message="Emptied positions are listed on the Positions tab."
        action={showInPositions}
      />
    );
  }
  if (folder.kind === 'manual') {
    return (
      <EmptyState
        icon={icon}
        title="This folder is empty"
        message="Add positions, then drag them into order."
        action={{ title: 'Choose positions', onPress: onAddPositions }}
      />
    );
  }
  return (
    <EmptyState
      icon={icon}
      title="No positions match now"
      message="This folder fills itself as soon as one does."
    />
  );
}
