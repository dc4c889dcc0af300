import {
  formatDuration,
  getPoolId,
  getRangeView,
  hasStaleFigures,
  type Position,
} from '@rangebell/core';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/common/useNow';
import { usePriceFlip } from '../../hooks/positions/usePriceFlip';
import { colors, spacing } from '../../theme';
import PriceChart from '../chart/PriceChart';
import PriceHeadline from '../chart/PriceHeadline';
import AppText from '../common/AppText';
import Card from '../common/Card';
import RangeBar from '../positions/RangeBar';
import RangeStatusText from './RangeStatusText';

type Props = { position: Position };

export default function PriceCard({ position }: Props) {
  const now = useNow();
  const { isFlipped, flipPrice } = usePriceFlip(position);
  const view = getRangeView(position, { isFlipped, precision: 'long' });
  const inverseView = getRangeView(position, {
    isFlipped: !isFlipped,
    precision: 'long',
  });
  const isStale = hasStaleFigures(position, now);

  return (
    <Card style={styles.card}>
      <PriceHeadline
        quote={view}
        inverseQuote={inverseView}
        isDimmed={isStale || !position.priceReliable}
        onFlip={flipPrice}
      />
      <View style={styles.range}>
        <RangeStatusText position={position} view={view} now={now} />
        {isStale && (
          <AppText variant="caption" color="caution">
            Updated {formatDuration(now - position.updatedAt)} ago
          </AppText>
        )}
        <RangeBar
          view={view}
          isDimmed={isStale || position.status === 'closed'}
        />
        <View style={styles.bounds}>
          <AppText variant="caption" color="textSecondary">
            {view.isFullRange ? 'Full range' : `Min ${view.min}`}
          </AppText>
          {!view.isFullRange && (
            <AppText variant="caption" color="textSecondary">
              Max {view.max}
            </AppText>
          )}
        </View>
      </View>
      {!position.archived && (
        <PriceChart
          pool={position}
          poolId={getPoolId(position.network, position.poolAddress)}
          updatedAt={position.updatedAt}
          range={position}
          isFlipped={isFlipped}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderColor: colors.accentBorder },
  range: { gap: spacing.xs },
  bounds: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
