import { isNotNil, sum } from 'es-toolkit';
import type { Position } from '../documents';

/** A USD total is null when it covers positions but none of them is priced. */
export type PositionTotals = {
  openCount: number;
  inRangeCount: number;
  outOfRangeCount: number;
  unpricedCount: number;
  valueUsd: number | null;
  outOfRangeValueUsd: number | null;
  /** Fees plus withdrawn principal that has not been collected. */
  uncollectedUsd: number | null;
};

function sumUsd(
  positions: readonly Position[],
  field: 'valueUsd' | 'feesUsd',
): number | null {
  const amounts = positions.map(position => position[field]).filter(isNotNil);
  return positions.length > 0 && amounts.length === 0 ? null : sum(amounts);
}

export function getPositionTotals(
  positions: readonly Position[],
): PositionTotals {
  const open = positions.filter(({ status }) => status !== 'closed');
  const outOfRange = open.filter(({ status }) => status === 'out_of_range');
  return {
    openCount: open.length,
    inRangeCount: open.length - outOfRange.length,
    outOfRangeCount: outOfRange.length,
    unpricedCount: positions.filter(
      ({ valueUsd, feesUsd }) => valueUsd === null || feesUsd === null,
    ).length,
    valueUsd: sumUsd(open, 'valueUsd'),
    outOfRangeValueUsd: sumUsd(outOfRange, 'valueUsd'),
    uncollectedUsd: sumUsd(positions, 'feesUsd'),
  };
}
