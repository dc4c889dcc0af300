import {
  ALL_FOLDER_ID,
  isClosedFolder,
  isHiddenPosition,
  searchPositions,
  type Folder,
} from '@rangebell/core';
import { partition } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useWallets } from '../wallets/useWallets';
import { useActivePositions } from './useActivePositions';
import { useArchivedPositions } from './useArchivedPositions';

/** Remembers per folder whether a group is expanded. */
function useExpansion(folder: Folder | null, isExpandedByDefault: boolean) {
  const [isExpandedByFolderId, setIsExpandedByFolderId] = useState<
    Record<string, boolean>
  >({});
  const folderId = folder?.id ?? ALL_FOLDER_ID;
  const isExpanded = isExpandedByFolderId[folderId] ?? isExpandedByDefault;
  const onToggle = () =>
    setIsExpandedByFolderId({
      ...isExpandedByFolderId,
      [folderId]: !isExpanded,
    });
  return { isExpanded, onToggle };
}

/** The collapsible groups at the end of a list. Only "All" (null) has hidden positions. */
export function usePositionGroups(folder: Folder | null, searchQuery: string) {
  const { data: activePositions = [] } = useActivePositions();
  const { data: wallets = [] } = useWallets();
  const closedExpansion = useExpansion(folder, isClosedFolder(folder));
  const hiddenExpansion = useExpansion(folder, false);
  const archive = useArchivedPositions(folder, closedExpansion.isExpanded);

  const activeHidden = useMemo(
    () => activePositions.filter(isHiddenPosition),
    [activePositions],
  );
  const [archivedHidden, archivedVisible] = partition(
    archive.positions,
    isHiddenPosition,
  );
  const hiddenPositions = folder ? [] : [...activeHidden, ...archivedHidden];

  return {
    closed: {
      ...closedExpansion,
      archive,
      positions: searchPositions(archivedVisible, searchQuery, wallets),
    },
    hidden: {
      ...hiddenExpansion,
      positions: searchPositions(hiddenPositions, searchQuery, wallets),
    },
  };
}

export type PositionGroups = ReturnType<typeof usePositionGroups>;
