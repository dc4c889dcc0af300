import { formatPercent, formatUsdRounded, type Pool } from '@rangebell/core';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import FigureTile from '../common/FigureTile';

type Props = { pool: Pool };

export default function PoolFigureTiles({ pool }: Props) {
  return (
    <View style={styles.grid}>
      <FigureTile
        columnCount={2}
        label="TVL"
        value={formatUsdRounded(pool.tvlUsd)}
      />
      <FigureTile
        columnCount={2}
        label="24h volume"
        value={formatUsdRounded(pool.volume24hUsd)}
      />
      <FigureTile
        columnCount={2}
        label="Fee APR"
        value={formatPercent(pool.feeApr)}
        color={pool.feeApr ? 'success' : 'textPrimary'}
      />
      <FigureTile
        columnCount={2}
        label="24h fees"
        value={formatUsdRounded(pool.fees24hUsd)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
