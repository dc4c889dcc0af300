import {
  formatFeeTier,
  formatUsdRounded,
  getPairName,
  hasStaleFigures,
  hasUnverifiedToken,
  type Position,
} from '@rangebell/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAmountMask } from '../../hooks/positions/useAmountMask';
import { useNow } from '../../hooks/positions/useNow';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Touchable from '../common/Touchable';
import PositionRowClosedNote from './PositionRowClosedNote';
import PositionRowDetails from './PositionRowDetails';
import PositionRowRange from './PositionRowRange';
import StatusBadge from './StatusBadge';
import TokenPairAvatar from './TokenPairAvatar';

type Props = {
  position: Position;
  /** Omit it when the user has only one wallet. */
  walletName?: string;
  /** Shows the uncollected fees instead of the value. */
  showsFees?: boolean;
  onPress: (positionId: string) => void;
};

function PositionRow({
  position,
  walletName,
  showsFees = false,
  onPress,
}: Props) {
  const now = useNow();
  const maskAmount = useAmountMask();
  const isClosed = position.status === 'closed';
  const isStale = hasStaleFigures(position, now);
  const amountUsd =
    showsFees || isClosed ? position.feesUsd : position.valueUsd;

  return (
    <Touchable
      testID="position-row"
      onPress={() => onPress(position.id)}
      style={styles.row}
    >
      <View style={styles.header}>
        <TokenPairAvatar pool={position} />
        <View style={styles.identity}>
          <View style={styles.title}>
            <AppText
              weight="semibold"
              numberOfLines={1}
              style={styles.pairName}
            >
              {getPairName(position)}
            </AppText>
            <Badge label={formatFeeTier(position)} />
            {hasUnverifiedToken(position) && (
              <Badge label="Unverified" tone="caution" />
            )}
          </View>
          <PositionRowDetails
            position={position}
            walletName={walletName}
            now={now}
          />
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
                  {' '}
                  fees
                </AppText>
              )}
            </AppText>
          )}
          <StatusBadge status={position.status} />
        </View>
      </View>
      {isClosed ? (
        <PositionRowClosedNote position={position} />
      ) : (
        <PositionRowRange position={position} now={now} />
      )}
    </Touchable>
  );
}

export default memo(PositionRow);

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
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
