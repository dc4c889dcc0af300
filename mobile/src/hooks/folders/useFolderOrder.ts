import { planFolderMove, type Position } from '@rangebell/core';
import { useState } from 'react';
import { saveFolderItems } from '../../api/folderItems';
import { useAccountMutation } from '../common/useAccountMutation';
import { useFolderItems } from './useFolderItems';

export function useFolderOrder(folderId: string, savedPositions: Position[]) {
  const { data: items = [] } = useFolderItems();
  const orderUpdate = useAccountMutation({ mutationFn: saveFolderItems });
  // The listener reports a move a few frames late, and a dropped row must not jump back meanwhile.
  const [pendingPositions, setPendingPositions] = useState<Position[] | null>(
    null,
  );
  const positions = pendingPositions ?? savedPositions;

  function movePosition(fromIndex: number, toIndex: number) {
    const positionIds = positions.map(position => position.id);
    const changedItems = planFolderMove({
      folderId,
      items,
      positionIds,
      fromIndex,
      toIndex,
    });
    if (changedItems.length === 0) {
      return;
    }
    const reorderedPositions = [...positions];
    reorderedPositions.splice(
      toIndex,
      0,
      ...reorderedPositions.splice(fromIndex, 1),
    );
    setPendingPositions(reorderedPositions);
    orderUpdate.mutate(changedItems, {
      onSettled: () => setPendingPositions(null),
    });
  }

  return { positions, movePosition, orderUpdate };
}
