import { useNewFolderForm } from '../../hooks/folders/useNewFolderForm';
import FormField from '../common/FormField';
import TextButton from '../common/TextButton';

type Props = { onCreated: (folderId: string) => void };

/** Creates a manual folder from its name alone. */
export default function QuickFolderForm({ onCreated }: Props) {
  const { control, submitForm } = useNewFolderForm(onCreated);
  return (
    <FormField
      control={control}
      name="name"
      label="New folder name"
      onSubmitEditing={submitForm}
      trailing={<TextButton title="Create" onPress={submitForm} />}
    />
  );
}
