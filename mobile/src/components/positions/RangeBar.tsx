import type { RangeView } from '@rangebell/core';
import { StyleSheet, View } from 'react-native';
import { colors, opacities, radius, sizes, spacing } from '../../theme';

type Props = { view: RangeView; isDimmed: boolean };

/** The share of the track on each side of the range. */
const MARGIN_PERCENT = 16;

/** Keeps the marker of a price that only just left visibly outside the range. */
const MIN_GAP_PERCENT = 1.5;

function getMarkerPercent({ side, rangeFraction }: RangeView): number {
  if (side === 'inside') {
    return MARGIN_PERCENT + rangeFraction * (100 - 2 * MARGIN_PERCENT);
  }
  const overshoot = side === 'below' ? -rangeFraction : rangeFraction - 1;
  // Approaches the end of the track as the price moves away, and never passes it.
  const insetPercent = (MARGIN_PERCENT - MIN_GAP_PERCENT) / (1 + 2 * overshoot);
  return side === 'below' ? insetPercent : 100 - insetPercent;
}

export default function RangeBar({ view, isDimmed }: Props) {
  const isInside = view.side === 'inside';
  return (
    <View style={[styles.track, isDimmed && styles.dimmed]}>
      <View
        style={[
          styles.range,
          isInside && styles.activeRange,
          !view.isFullRange && styles.boundedRange,
        ]}
      />
      <View
        testID="price-marker"
        style={[
          styles.marker,
          !isInside && styles.outsideMarker,
          { left: `${getMarkerPercent(view)}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: sizes.track,
    marginVertical: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  dimmed: { opacity: opacities.disabled },
  range: {
    flex: 1,
    borderRadius: radius.round,
    backgroundColor: colors.inactiveRange,
  },
  activeRange: { backgroundColor: colors.success },
  boundedRange: { marginHorizontal: `${MARGIN_PERCENT}%` },
  marker: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: sizes.track,
    marginLeft: -sizes.track / 2,
    borderRadius: radius.round,
    backgroundColor: colors.textPrimary,
  },
  outsideMarker: { backgroundColor: colors.danger },
});
