import type { RangeView } from '@rangebell/core';
import type { ColorName } from '../../theme';

/** The share of the range's width at each end that counts as near the edge. */
const NEAR_EDGE_FRACTION = 0.1;

export function getEdgeDistanceColor({
  side,
  rangeFraction,
}: RangeView): ColorName {
  if (side !== 'inside') {
    return 'danger';
  }
  const isNearEdge =
    Math.min(rangeFraction, 1 - rangeFraction) <= NEAR_EDGE_FRACTION;
  return isNearEdge ? 'caution' : 'textSecondary';
}
