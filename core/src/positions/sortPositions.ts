import { getEdgeTickDistance } from '../display/rangeView';
import type { Position, PositionStatus } from '../documents';

export const POSITION_SORTS = ['urgency', 'value', 'fees'] as const;
export type PositionSort = (typeof POSITION_SORTS)[number];

type Comparator = (left: Position, right: Position) => number;

const STATUS_RANKS: Record<PositionStatus, number> = {
  out_of_range: 0,
  in_range: 1,
  closed: 2,
};

/** Sorts after every real amount, zero included. */
const UNPRICED_USD = -1;

const compareWithinStatus: Comparator = (left, right) =>
  left.status === 'in_range'
    ? getEdgeTickDistance(left) - getEdgeTickDistance(right)
    : right.statusChangedAt - left.statusChangedAt;

const compareUrgency: Comparator = (left, right) =>
  STATUS_RANKS[left.status] - STATUS_RANKS[right.status] ||
  compareWithinStatus(left, right) ||
  (left.id < right.id ? -1 : 1);

function createUsdComparator(field: 'valueUsd' | 'feesUsd'): Comparator {
  return (left, right) =>
    (right[field] ?? UNPRICED_USD) - (left[field] ?? UNPRICED_USD) ||
    compareUrgency(left, right);
}

const COMPARATORS: Record<PositionSort, Comparator> = {
  urgency: compareUrgency,
  value: createUsdComparator('valueUsd'),
  fees: createUsdComparator('feesUsd'),
};

/** 'urgency' lists out of range (latest exit first), then nearest to an edge, then closed. */
export function sortPositions(
  positions: readonly Position[],
  sort: PositionSort,
): Position[] {
  return [...positions].sort(COMPARATORS[sort]);
}
