import { sortFolders, type Folder } from '@rangebell/core';
import { listenToFolders } from '../../api/folders';
import { useLiveQuery } from '../common/useLiveQuery';

export const FOLDERS_QUERY_KEY = ['folders'];

/** The user's folders, pinned ones first. */
export function useFolders() {
  return useLiveQuery<Folder[]>({
    queryKey: FOLDERS_QUERY_KEY,
    subscribe: listenToFolders,
    select: sortFolders,
  });
}
