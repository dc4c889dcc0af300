import { zodResolver } from '@hookform/resolvers/zod';
import { folderNameFieldSchema, type Folder } from '@rangebell/core';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '../../api/errors';
import { updateFolder } from '../../api/folders';
import { useAccountMutation } from '../common/useAccountMutation';

const formSchema = z.object({ name: folderNameFieldSchema });

export function useRenameFolderForm(folder: Folder, onSaved: () => void) {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: folder.name },
  });
  const { mutate, isPending } = useAccountMutation({
    mutationFn: (session, name: string) =>
      updateFolder(session, folder.id, { name }),
    onError: error =>
      form.setError('name', { message: getErrorMessage(error) }),
  });
  const submitForm = form.handleSubmit(({ name }) =>
    mutate(name, { onSuccess: onSaved }),
  );
  return {
    control: form.control,
    submitForm,
    isPending,
    isDirty: form.formState.isDirty,
  };
}
