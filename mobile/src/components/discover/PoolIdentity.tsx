import {
  DEX_NAMES,
  formatFeeTier,
  getPairName,
  hasUnverifiedToken,
  NETWORKS,
  type Pool,
} from '@rangebell/core';
import { StyleSheet, View } from 'react-native';
import { spacing, type TextVariant } from '../../theme';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import TokenPairAvatar from '../tokens/TokenPairAvatar';

type Props = { pool: Pool; titleVariant?: TextVariant };

export default function PoolIdentity({ pool, titleVariant }: Props) {
  return (
    <View style={styles.identity}>
      <TokenPairAvatar pool={pool} />
      <View style={styles.names}>
        <View style={styles.title}>
          <AppText
            variant={titleVariant}
            weight="semibold"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.pairName}
          >
            {getPairName(pool)}
          </AppText>
          <AppText variant="micro" color="textSecondary">
            {formatFeeTier(pool)}
          </AppText>
        </View>
        <AppText variant="micro" color="textSecondary">
          {DEX_NAMES[pool.dex]} · {NETWORKS[pool.network].name}
        </AppText>
        {hasUnverifiedToken(pool) && (
          <Badge label="Unverified" tone="caution" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
  title: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  pairName: { maxWidth: '100%' },
});
