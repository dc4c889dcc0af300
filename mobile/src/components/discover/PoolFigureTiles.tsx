import { formatPercent, formatUsdRounded, type Pool } from '@rangebell/core';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import FigureTile from '../common/FigureTile';

type Props = { pool: Pool };

export default function PoolFigureTiles({ pool }: Props) {
  return (
    <View style={styles.grid}>
      <View style={styles.column}>
        <FigureTile label="TVL" value={formatUsdRounded(pool.tvlUsd)} />
        <FigureTile
          label="Fee APR"
          value={formatPercent(pool.feeApr)}
          color={pool.feeApr ? 'success' : 'textPrimary'}
        />
      </View>
      <View style={styles.column}>
        <FigureTile
          label="24h volume"
          value={formatUsdRounded(pool.volume24hUsd)}
        />
        <FigureTile
          label="24h fees"
          value={formatUsdRounded(pool.fees24hUsd)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
});
