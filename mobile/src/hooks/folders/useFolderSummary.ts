import {
  getFolderMembers,
  getPositionTotals,
  isClosedFolder,
  type Folder,
} from '@rangebell/core';
import { sumBy } from 'es-toolkit';
import { useMemo } from 'react';
import { countStoredPositions } from '../../utils/walletScans';
import { useActivePositions } from '../positions/useActivePositions';
import { useWallets } from '../wallets/useWallets';
import { useFolderItems } from './useFolderItems';

/** A folder's count and totals. Only the Closed status folder counts archived positions. */
export function useFolderSummary({
  id,
  kind,
  ruleValue,
}: Pick<Folder, 'id' | 'kind' | 'ruleValue'>) {
  const { data: positions = [] } = useActivePositions();
  const { data: items = [] } = useFolderItems();
  const { data: wallets = [] } = useWallets();
  const archivedCount = Math.max(
    0,
    sumBy(wallets, countStoredPositions) - positions.length,
  );

  return useMemo(() => {
    const folder = { id, kind, ruleValue };
    const members = getFolderMembers(folder, positions, items);
    return {
      ...getPositionTotals(members),
      positionCount:
        members.length + (isClosedFolder(folder) ? archivedCount : 0),
    };
  }, [id, kind, ruleValue, positions, items, archivedCount]);
}
