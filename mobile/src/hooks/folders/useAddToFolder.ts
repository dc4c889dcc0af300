import { planFolderAdditions } from '@rangebell/core';
import { saveFolderItems } from '../../api/folderItems';
import { useAccountMutation } from '../common/useAccountMutation';
import { useFolderItems } from './useFolderItems';

type FolderAddition = { folderId: string; positionIds: string[] };

export function useAddToFolder() {
  const { data: items = [] } = useFolderItems();
  return useAccountMutation({
    mutationFn: (session, { folderId, positionIds }: FolderAddition) =>
      saveFolderItems(
        session,
        planFolderAdditions(folderId, items, positionIds),
      ),
  });
}
