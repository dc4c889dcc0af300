import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, sizes, spacing } from '../../theme';

type Props = { identity: ReactNode; figures: ReactNode; apr: ReactNode };

/** Between the largest standard Dynamic Type size and the first accessibility size. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.5;

const APR_MIN_WIDTH = sizes.touchTarget + spacing.sm;

/** The columns of the pool list. At accessibility text sizes, the figures wrap below the pool's name. */
export default function PoolColumns({ identity, figures, apr }: Props) {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.columns}>
      <View
        style={
          scale > MAX_SINGLE_LINE_FONT_SCALE
            ? styles.fullWidth
            : styles.flexible
        }
      >
        {identity}
      </View>
      <View style={styles.numbers}>
        <View style={styles.number}>{figures}</View>
        <View style={[styles.number, { minWidth: APR_MIN_WIDTH * scale }]}>
          {apr}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  flexible: { flex: 1 },
  fullWidth: { width: '100%' },
  numbers: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  number: { alignItems: 'flex-end', gap: spacing.xxs },
});
