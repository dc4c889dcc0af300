import {
  getPositionTotals,
  isHiddenPosition,
  type PositionTotals,
} from '@rangebell/core';
import { groupBy, mapValues } from 'es-toolkit';
import { useMemo } from 'react';
import { useActivePositions } from '../positions/useActivePositions';

/** Totals by wallet address. A wallet with no active position has no entry. */
export function useWalletTotals(): Record<string, PositionTotals> {
  const { data: positions } = useActivePositions();
  return useMemo(() => {
    const visiblePositions =
      positions?.filter(position => !isHiddenPosition(position)) ?? [];
    return mapValues(
      groupBy(visiblePositions, position => position.walletId),
      getPositionTotals,
    );
  }, [positions]);
}
