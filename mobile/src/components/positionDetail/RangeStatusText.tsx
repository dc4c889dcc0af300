import {
  describeEdgeDistance,
  formatTime,
  hasObservedStatusChange,
  type Position,
  type RangeView,
} from '@rangebell/core';
import AppText from '../common/AppText';
import { getEdgeDistanceColor } from '../positions/getEdgeDistanceColor';

type Props = { position: Position; view: RangeView; now: number };

function describeStatus({ position, view, now }: Props): string {
  if (view.side === 'inside') {
    return view.isFullRange
      ? 'In range at any price'
      : describeEdgeDistance(view);
  }
  const distance = `${describeEdgeDistance(view)} your range`;
  return hasObservedStatusChange(position)
    ? `${distance} since ${formatTime(position.statusChangedAt, now)}`
    : distance;
}

export default function RangeStatusText(props: Props) {
  const { position, view, now } = props;
  if (!position.priceReliable) {
    return (
      <AppText variant="caption" color="caution">
        Price unreliable: the pool has no liquidity at this price
      </AppText>
    );
  }
  if (position.status === 'closed') {
    return (
      <AppText variant="caption" color="textSecondary">
        No liquidity left. Price as of {formatTime(position.updatedAt, now)}
      </AppText>
    );
  }
  return (
    <AppText variant="caption" color={getEdgeDistanceColor(view)}>
      {describeStatus(props)}
    </AppText>
  );
}
