import {
  formatDate,
  formatPercent,
  formatUsdChange,
  type Position,
} from '@rangebell/core';
import { StyleSheet, View } from 'react-native';
import { useAmountMask } from '../../hooks/common/useAmountMask';
import { useNow } from '../../hooks/common/useNow';
import { spacing, type ColorName } from '../../theme';
import AppText from '../common/AppText';
import FigureTile from '../common/FigureTile';

type Props = { position: Position };

function getChangeColor(changeUsd: number | null): ColorName {
  if (changeUsd === null || changeUsd === 0) {
    return 'textPrimary';
  }
  return changeUsd > 0 ? 'success' : 'danger';
}

export default function PerformanceTiles({ position }: Props) {
  const now = useNow();
  const maskAmount = useAmountMask();
  const { feeApr, rewardApr, timeInRangeRatio, versusHoldingUsd } =
    position.performance;
  const isCollectingHistory =
    timeInRangeRatio === null && position.status !== 'closed';
  const hasRewards = position.staked || rewardApr !== null;
  const columnCount = hasRewards ? 2 : 3;

  return (
    <View testID="performance" style={styles.section}>
      <View style={styles.tiles}>
        <FigureTile
          columnCount={columnCount}
          label="Fee APR"
          value={formatPercent(feeApr)}
        />
        {hasRewards && (
          <FigureTile
            columnCount={columnCount}
            label="Reward APR"
            value={formatPercent(rewardApr)}
          />
        )}
        <FigureTile
          columnCount={columnCount}
          label="Time in range"
          value={formatPercent(timeInRangeRatio)}
        />
        <FigureTile
          columnCount={columnCount}
          label="Against holding"
          value={maskAmount(formatUsdChange(versusHoldingUsd))}
          color={getChangeColor(versusHoldingUsd)}
        />
      </View>
      <AppText variant="micro" color="textSecondary">
        Since tracking began on {formatDate(position.firstSeenAt, now)}
        {isCollectingHistory && '. Not enough history yet.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
