import type { Folder } from '@rangebell/core';
import { useRenameFolderForm } from '../../hooks/folders/useRenameFolderForm';
import Button from '../common/Button';
import FormField from '../common/FormField';
import Sheet from '../common/Sheet';

type Props = { folder: Folder; onDelete: () => void; onClose: () => void };

export default function EditFolderSheet({ folder, onDelete, onClose }: Props) {
  const { control, submitForm, isPending, isDirty } = useRenameFolderForm(
    folder,
    onClose,
  );

  function handleDelete() {
    onClose();
    onDelete();
  }

  return (
    <Sheet title="Edit folder" hasUnsavedChanges={isDirty} onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label="Folder name"
        onSubmitEditing={submitForm}
      />
      <Button title="Rename" isLoading={isPending} onPress={submitForm} />
      <Button title="Delete folder" variant="danger" onPress={handleDelete} />
    </Sheet>
  );
}
