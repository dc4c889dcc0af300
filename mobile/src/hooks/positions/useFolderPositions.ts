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
  return useMemo(
    () =>
      folder
        ? getFolderPositions(folder, positions, items)
        : sortPositions(getFolderMembers(null, positions, items), sort),
    [folder, positions, items, sort],
  );
}
