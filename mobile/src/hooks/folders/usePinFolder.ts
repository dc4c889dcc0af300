import {
  canPinFolder,
  getNextPinOrder,
  MAX_PINNED_FOLDERS,
  type Folder,
} from '@rangebell/core';
import { useState } from 'react';
import { updateFolder } from '../../api/folders';
import { useDevice } from '../../device';
import { useAccountMutation } from '../common/useAccountMutation';
import { useAnnouncement } from '../common/useAnnouncement';

const PIN_LIMIT_MESSAGE = `You can pin up to ${MAX_PINNED_FOLDERS} folders. Unpin one first.`;

export function usePinFolder(folders: Folder[]) {
  const { haptics } = useDevice();
  const [wasRefused, setWasRefused] = useState(false);
  const refusalMessage =
    wasRefused && !canPinFolder(folders) ? PIN_LIMIT_MESSAGE : undefined;
  useAnnouncement(refusalMessage);

  const pinUpdate = useAccountMutation({
    mutationFn: (session, { id, pinned }: Pick<Folder, 'id' | 'pinned'>) =>
      updateFolder(session, id, {
        pinned,
        pinOrder: pinned ? getNextPinOrder(folders) : null,
      }),
  });

  function togglePin(folder: Folder) {
    const isRefused = !folder.pinned && !canPinFolder(folders);
    setWasRefused(isRefused);
    haptics.trigger(isRefused ? 'warning' : 'impact');
    if (!isRefused) {
      pinUpdate.mutate({ id: folder.id, pinned: !folder.pinned });
    }
  }

  return { togglePin, pinUpdate, refusalMessage };
}
