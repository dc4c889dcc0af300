import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, sizes, spacing } from '../../theme';

type Props = { identity: ReactNode; figures: ReactNode; apr: ReactNode };

const IDENTITY_MIN_WIDTH = 4 * sizes.touchTarget;
const APR_MIN_WIDTH = sizes.touchTarget + spacing.sm;

/** The columns of the pool list. With large text, the figures wrap below the pool's name. */
export default function PoolColumns({ identity, figures, apr }: Props) {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.columns}>
      <View
        style={[styles.identity, { flexBasis: IDENTITY_MIN_WIDTH * scale }]}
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
  identity: { flexGrow: 1, flexShrink: 1 },
  numbers: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  number: { alignItems: 'flex-end', gap: spacing.xxs },
});
