import { listenToFolderItems } from '../../api/folderItems';
import { useLiveQuery } from '../common/useLiveQuery';

export const FOLDER_ITEMS_QUERY_KEY = ['folderItems'];

/** The items of all of the user's folders. */
export function useFolderItems() {
  return useLiveQuery({
    queryKey: FOLDER_ITEMS_QUERY_KEY,
    subscribe: listenToFolderItems,
  });
}
