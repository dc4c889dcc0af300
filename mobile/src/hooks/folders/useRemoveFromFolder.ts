import { deleteFolderItem } from '../../api/folderItems';
import { useAccountMutation } from '../common/useAccountMutation';

export function useRemoveFromFolder() {
  return useAccountMutation({ mutationFn: deleteFolderItem });
}
