import {
  describeEdgeDistance,
  formatDuration,
  getRangeView,
  hasObservedStatusChange,
  hasStaleFigures,
  MINUTE_MS,
  type Position,
  type RangeView,
} from '@rangebell/core';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import { getEdgeDistanceColor } from './getEdgeDistanceColor';
import RangeBar from './RangeBar';

type Props = { position: Position; now: number };

function describeDistance(
  position: Position,
  view: RangeView,
  now: number,
): string | null {
  if (view.side === 'inside') {
    return view.isFullRange || !position.priceReliable
      ? null
      : describeEdgeDistance(view);
  }
  const elapsedMs = now - position.statusChangedAt;
  const duration = elapsedMs < MINUTE_MS ? '<1 min' : formatDuration(elapsedMs);
  const distance = position.priceReliable
    ? describeEdgeDistance(view)
    : view.side;
  return hasObservedStatusChange(position)
    ? `${distance} for ${duration}`
    : distance;
}

export default function PositionRowRange({ position, now }: Props) {
  const view = getRangeView(position);
  const distance = describeDistance(position, view, now);
  return (
    <View>
      <RangeBar view={view} isDimmed={hasStaleFigures(position, now)} />
      <View style={styles.labels}>
        <AppText variant="micro" color="textSecondary" style={styles.bound}>
          {view.isFullRange ? 'Full range' : `Min ${view.min}`}
        </AppText>
        <AppText variant="micro" align="center" style={styles.price}>
          {position.priceReliable ? view.price : 'Price unreliable'}
          {distance !== null && (
            <AppText
              variant="micro"
              color={getEdgeDistanceColor(view)}
            >{` · ${distance}`}</AppText>
          )}
        </AppText>
        <AppText
          variant="micro"
          color="textSecondary"
          align="right"
          style={styles.bound}
        >
          {!view.isFullRange && `Max ${view.max}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xxs },
  bound: { minWidth: '19%', maxWidth: '32%', flexShrink: 0 },
  price: { flex: 1 },
});
