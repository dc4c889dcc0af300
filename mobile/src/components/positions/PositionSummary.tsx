import {
  DEX_NAMES,
  formatFeeTier,
  formatUsdRounded,
  getPairName,
  hasUnverifiedToken,
  NETWORKS,
  type Position,
} from '@rangebell/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAmountMask } from '../../hooks/common/useAmountMask';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import TokenPairAvatar from '../tokens/TokenPairAvatar';
import StatusBadge from './StatusBadge';

type Props = {
  position: Position;
  /** The line under the pair. Defaults to the exchange, network and token id. */
  details?: ReactNode;
  /** Shows the uncollected fees instead of the value. */
  showsFees?: boolean;
  isStale?: boolean;
};

/** A position without its range bar. */
export default function PositionSummary({
  position,
  details,
  showsFees = false,
  isStale = false,
}: Props) {
  const maskAmount = useAmountMask();
  const isClosed = position.status === 'closed';
  const amountUsd =
    showsFees || isClosed ? position.feesUsd : position.valueUsd;

  return (
    <View style={styles.summary}>
      <TokenPairAvatar pool={position} />
      <View style={styles.identity}>
        <View style={styles.title}>
          <AppText weight="semibold" numberOfLines={1} style={styles.pairName}>
            {getPairName(position)}
          </AppText>
          <Badge label={formatFeeTier(position)} />
          {hasUnverifiedToken(position) && (
            <Badge label="Unverified" tone="caution" />
          )}
        </View>
        {details ?? (
          <AppText variant="micro" color="textSecondary">
            {`${DEX_NAMES[position.dex]} · ${NETWORKS[position.network].name} · #${position.positionKey}`}
          </AppText>
        )}
      </View>
      <View style={styles.figures}>
        {!position.archived && (
          <AppText
            weight="semibold"
            color={isStale ? 'textSecondary' : 'textPrimary'}
          >
            {maskAmount(formatUsdRounded(amountUsd))}
            {showsFees && !isClosed && (
              <AppText variant="micro" color="textSecondary">
                {' fees'}
              </AppText>
            )}
          </AppText>
        )}
        <StatusBadge status={position.status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  identity: { flex: 1, gap: spacing.xxs },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
  },
  pairName: { maxWidth: '100%' },
  figures: { alignItems: 'flex-end', gap: spacing.xxs },
});
