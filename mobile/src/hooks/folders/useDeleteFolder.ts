import type { Folder } from '@rangebell/core';
import { deleteFolder } from '../../api/folders';
import { useDevice } from '../../device';
import { useAccountMutation } from '../common/useAccountMutation';

export function useDeleteFolder() {
  const device = useDevice();
  const deletion = useAccountMutation({ mutationFn: deleteFolder });

  async function confirmDeletion(folder: Folder) {
    const isConfirmed = await device.confirmAction({
      title: `Delete ${folder.name}?`,
      message: 'Its positions stay in All, and their alerts keep arriving.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      deletion.mutate(folder.id);
    }
  }

  return { deletion, confirmDeletion };
}
