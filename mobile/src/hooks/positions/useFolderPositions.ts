import {
  getFolderMembers,
  getFolderPositions,
  sortPositions,
  type Folder,
  type Position,
} from '@rangebell/core';
import { useMemo } from 'react';
import { usePreference } from '../../store/preferences';
import { useFolderItems } from '../folders/useFolderItems';
import { useActivePositions } from './useActivePositions';

/** A folder's active positions in the user's order. "All" (null) follows the chosen sort. */
export function useFolderPositions(folder: Folder | null): Position[] {
  const { data: positions = [] } = useActivePositions();
  const { data: items = [] } = useFolderItems();
  const [sort] = usePreference('positionSort');
  // Memoized apart, so that returning to All does not sort every position again.
  const allPositions = useMemo(
    () => sortPositions(getFolderMembers(null, positions, []), sort),
    [positions, sort],
  );
  const folderPositions = useMemo(
    () => folder && getFolderPositions(folder, positions, items),
    [folder, positions, items],
  );

  return folderPositions ?? allPositions;
}
