import {
  getFolderMembers,
  searchPositions,
  sortPositions,
  type Folder,
  type Position,
} from '@rangebell/core';
import { difference } from 'es-toolkit';
import { useMemo } from 'react';
import { useActivePositions } from '../positions/useActivePositions';
import { useWallets } from '../wallets/useWallets';
import { useFolderItems } from './useFolderItems';

/** The positions that match searchQuery and are not in the folder yet, largest first. */
export function useAddablePositions(
  folder: Folder,
  searchQuery: string,
): Position[] {
  const { data: positions = [] } = useActivePositions();
  const { data: items = [] } = useFolderItems();
  const { data: wallets = [] } = useWallets();

  return useMemo(() => {
    const candidates = difference(
      getFolderMembers(null, positions, items),
      getFolderMembers(folder, positions, items),
    );
    return sortPositions(
      searchPositions(candidates, searchQuery, wallets),
      'value',
    );
  }, [folder, positions, items, wallets, searchQuery]);
}
