import {
  DEX_NAMES,
  formatFeeTier,
  formatPercent,
  formatUsdCompact,
  getPairName,
  hasUnverifiedToken,
  NETWORKS,
  type Pool,
} from '@rangebell/core';
import { compact } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import PoolColumns from './PoolColumns';
import PoolIdentity from './PoolIdentity';

type Props = { pool: Pool; onPress: (pool: Pool) => void };

function describeFigure(
  value: number | null,
  format: (value: number) => string,
) {
  return value === null ? 'unknown' : format(value);
}

function describePool(pool: Pool): string {
  return compact([
    `${getPairName(pool)} ${formatFeeTier(pool)}`,
    hasUnverifiedToken(pool) && 'Unverified',
    `${DEX_NAMES[pool.dex]} on ${NETWORKS[pool.network].name}`,
    `TVL ${describeFigure(pool.tvlUsd, formatUsdCompact)}`,
    `24h volume ${describeFigure(pool.volume24hUsd, formatUsdCompact)}`,
    `fee APR ${describeFigure(pool.feeApr, formatPercent)}`,
  ]).join(', ');
}

function PoolRow({ pool, onPress }: Props) {
  return (
    <Touchable
      testID="pool-row"
      aria-label={describePool(pool)}
      onPress={() => onPress(pool)}
      style={styles.row}
    >
      <PoolColumns
        identity={<PoolIdentity pool={pool} />}
        figures={
          <>
            <AppText>{formatUsdCompact(pool.tvlUsd)}</AppText>
            <AppText variant="micro" color="textSecondary">
              {formatUsdCompact(pool.volume24hUsd)}
            </AppText>
          </>
        }
        apr={
          <AppText
            variant="tab"
            weight="semibold"
            color={pool.feeApr ? 'success' : 'textSecondary'}
          >
            {formatPercent(pool.feeApr)}
          </AppText>
        }
      />
    </Touchable>
  );
}

export default memo(PoolRow);

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
