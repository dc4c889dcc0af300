import { useState } from 'react';
import { View } from 'react-native';
import { useAddToFolder } from '../../hooks/folders/useAddToFolder';
import { useFolderItems } from '../../hooks/folders/useFolderItems';
import { useFolders } from '../../hooks/folders/useFolders';
import { useRemoveFromFolder } from '../../hooks/folders/useRemoveFromFolder';
import AppText from '../common/AppText';
import Button from '../common/Button';
import MutationErrorBanner from '../common/MutationErrorBanner';
import Sheet from '../common/Sheet';
import CheckboxRow from './CheckboxRow';
import QuickFolderForm from './QuickFolderForm';

type Props = { positionId: string; onClose: () => void };

export default function AddToFolderSheet({ positionId, onClose }: Props) {
  const { data: folders = [] } = useFolders();
  const { data: items = [] } = useFolderItems();
  const addition = useAddToFolder();
  const removal = useRemoveFromFolder();
  const [createdFolderId, setCreatedFolderId] = useState<string | null>(null);
  const manualFolders = folders.filter(folder => folder.kind === 'manual');

  function isInFolder(folderId: string): boolean {
    return items.some(
      item => item.folderId === folderId && item.positionId === positionId,
    );
  }

  function toggleFolder(folderId: string) {
    if (isInFolder(folderId)) {
      removal.mutate({ folderId, positionId });
    } else {
      addition.mutate({ folderId, positionIds: [positionId] });
    }
  }

  function handleCreated(folderId: string) {
    setCreatedFolderId(folderId);
    toggleFolder(folderId);
  }

  return (
    <Sheet title="Add to folder" onClose={onClose}>
      <View>
        {manualFolders.map(({ id, name }) => (
          <CheckboxRow
            key={id}
            isChecked={isInFolder(id)}
            onPress={() => toggleFolder(id)}
          >
            <AppText>{name}</AppText>
          </CheckboxRow>
        ))}
        {manualFolders.length === 0 && (
          <AppText variant="tab" color="textSecondary">
            Name your first manual folder. Rule folders fill themselves.
          </AppText>
        )}
      </View>
      <QuickFolderForm key={createdFolderId} onCreated={handleCreated} />
      <MutationErrorBanner mutation={addition} />
      <MutationErrorBanner mutation={removal} />
      <Button title="Done" onPress={onClose} />
    </Sheet>
  );
}
