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
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import AppText from '../common/AppText';
import { getEdgeDistanceColor } from './getEdgeDistanceColor';
import RangeBar from './RangeBar';

type Props = { position: Position; now: number };

const LABEL_PROPS = {
  variant: 'micro',
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const;
const NO_BREAK_SPACE = '\u00a0';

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
    ? `${distance} for ${duration.replace(' ', NO_BREAK_SPACE)}`
    : distance;
}

export default function PositionRowRange({ position, now }: Props) {
  const view = getRangeView(position);
  const distance = describeDistance(position, view, now);
  return (
    <View>
      <RangeBar view={view} isDimmed={hasStaleFigures(position, now)} />
      <View style={styles.labels}>
        <AppText {...LABEL_PROPS} color="textSecondary" style={styles.bound}>
          {view.isFullRange ? 'Full range' : `Min ${view.min}`}
        </AppText>
        <AppText {...LABEL_PROPS} align="center" style={styles.price}>
          {position.priceReliable ? view.price : 'Price unreliable'}
          {distance !== null && (
            <AppText
              {...LABEL_PROPS}
              color={getEdgeDistanceColor(view)}
            >{` · ${distance}`}</AppText>
          )}
        </AppText>
        <AppText
          {...LABEL_PROPS}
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
  bound: { minWidth: '19%', maxWidth: '36%', flexShrink: 0 },
  price: { flex: 1 },
});
