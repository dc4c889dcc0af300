import type { RangeView } from '@rangebell/core';
import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { colors, opacities, radius, sizes, spacing } from '../../theme';

type Props = { view: RangeView; isDimmed: boolean };

/** The share of the track on each side of the range. */
const MARGIN_PERCENT = 16;

/** Keeps the marker of a price that only just left visibly outside the range. */
const MIN_GAP_PERCENT = 1.5;

const MARKER_LIMITS_PERCENT: Record<RangeView['side'], [number, number]> = {
  below: [MIN_GAP_PERCENT, MARGIN_PERCENT - MIN_GAP_PERCENT],
  inside: [MARGIN_PERCENT, 100 - MARGIN_PERCENT],
  above: [100 - MARGIN_PERCENT + MIN_GAP_PERCENT, 100 - MIN_GAP_PERCENT],
};

export default function RangeBar({ view, isDimmed }: Props) {
  const isInside = view.side === 'inside';
  const markerPercent = clamp(
    MARGIN_PERCENT + view.rangeFraction * (100 - 2 * MARGIN_PERCENT),
    ...MARKER_LIMITS_PERCENT[view.side],
  );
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
          { left: `${markerPercent}%` },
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
