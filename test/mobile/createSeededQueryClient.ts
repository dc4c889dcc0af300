import type {
  Folder,
  FolderItem,
  Position,
  User,
  Wallet,
} from '@rangebell/core';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { USER_QUERY_KEY } from '../../mobile/src/hooks/account/useUser';
import { FOLDER_ITEMS_QUERY_KEY } from '../../mobile/src/hooks/folders/useFolderItems';
import { FOLDERS_QUERY_KEY } from '../../mobile/src/hooks/folders/useFolders';
import { ACTIVE_POSITIONS_QUERY_KEY } from '../../mobile/src/hooks/positions/useActivePositions';
import { WALLETS_QUERY_KEY } from '../../mobile/src/hooks/wallets/useWallets';
import { buildUser } from '../fixtures';

export type CachedData = {
  user?: User;
  wallets?: Wallet[];
  positions?: Position[];
  folders?: Folder[];
  folderItems?: FolderItem[];
  /** Further cached results, as [queryKey, data] pairs. */
  queries?: [QueryKey, unknown][];
};

export function createSeededQueryClient(cachedData: CachedData): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false } },
  });
  queryClient.setQueryData(USER_QUERY_KEY, cachedData.user ?? buildUser());
  queryClient.setQueryData(WALLETS_QUERY_KEY, cachedData.wallets ?? []);
  queryClient.setQueryData(
    ACTIVE_POSITIONS_QUERY_KEY,
    cachedData.positions ?? [],
  );
  queryClient.setQueryData(FOLDERS_QUERY_KEY, cachedData.folders ?? []);
  queryClient.setQueryData(
    FOLDER_ITEMS_QUERY_KEY,
    cachedData.folderItems ?? [],
  );
  cachedData.queries?.forEach(([queryKey, data]) =>
    queryClient.setQueryData(queryKey, data),
  );
  return queryClient;
}
