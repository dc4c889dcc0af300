import { View } from 'react-native';
import { useAddToFolder } from '../../hooks/folders/useAddToFolder';
import { useFolderItems } from '../../hooks/folders/useFolderItems';
import { useFolders } from '../../hooks/folders/useFolders';
import { useNewFolderForm } from '../../hooks/folders/useNewFolderForm';
import { useRemoveFromFolder } from '../../hooks/folders/useRemoveFromFolder';
import AppText from '../common/AppText';
import Button from '../common/Button';
import FormField from '../common/FormField';
import MutationErrorBanner from '../common/MutationErrorBanner';
import Sheet from '../common/Sheet';
import CheckboxRow from './CheckboxRow';

type Props = { positionId: string; onClose: () => void };

export default function AddToFolderSheet({ positionId, onClose }: Props) {
  const { data: folders = [] } = useFolders();
  const { data: items = [] } = useFolderItems();
  const addition = useAddToFolder();
  const removal = useRemoveFromFolder();
  const form = useNewFolderForm(addToFolder);
  const manualFolders = folders.filter(folder => folder.kind === 'manual');

  function isInFolder(folderId: string): boolean {
    return items.some(
      item => item.folderId === folderId && item.positionId === positionId,
    );
  }

  function addToFolder(folderId: string) {
    addition.mutate({ folderId, positionIds: [positionId] });
  }

  function toggleFolder(folderId: string) {
    if (isInFolder(folderId)) {
      removal.mutate({ folderId, positionId });
    } else {
      addToFolder(folderId);
    }
  }

  return (
    <Sheet
      title="Add to folder"
      hasUnsavedChanges={form.hasTypedName}
      onClose={onClose}
    >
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
      <FormField
        control={form.control}
        name="name"
        label="New folder name"
        onSubmitEditing={form.submitForm}
      />
      <MutationErrorBanner mutation={addition} />
      <MutationErrorBanner mutation={removal} />
      {form.hasTypedName ? (
        <Button
          title="Create folder"
          isLoading={form.isPending}
          onPress={form.submitForm}
        />
      ) : (
        <Button title="Done" onPress={onClose} />
      )}
    </Sheet>
  );
}
