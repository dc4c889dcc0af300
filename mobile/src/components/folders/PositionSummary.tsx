import {
  DEX_NAMES,
  formatFeeTier,
  formatUsdRounded,
  getPairName,
  hasUnverifiedToken,
  NETWORKS,
  type Position,
} from '@rangebell/core';
import { StyleSheet, View } from 'react-native';
import { useAmountMask } from '../../hooks/positions/useAmountMask';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import StatusBadge from '../positions/StatusBadge';
import TokenPairAvatar from '../positions/TokenPairAvatar';

type Props = { position: Position };

/** A position without its range bar, for lists that select or reorder. */
export default function PositionSummary({ position }: Props) {
  const maskAmount = useAmountMask();
  return (
    <View style={styles.summary}>
      <TokenPairAvatar pool={position} />
      <View style={styles.identity}>
        <View style={styles.title}>
          <AppText weight="semibold" numberOfLines={1}>
            {getPairName(position)}
          </AppText>
          <Badge label={formatFeeTier(position)} />
          {hasUnverifiedToken(position) && (
            <Badge label="Unverified" tone="caution" />
          )}
        </View>
        <AppText variant="micro" color="textSecondary">
          {DEX_NAMES[position.dex]} · {NETWORKS[position.network].name} · #
          {position.positionKey}
        </AppText>
      </View>
      <View style={styles.figures}>
        <AppText weight="semibold">
          {maskAmount(formatUsdRounded(position.valueUsd))}
        </AppText>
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
  },
  figures: { alignItems: 'flex-end', gap: spacing.xxs },
});
