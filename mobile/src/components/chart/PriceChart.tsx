import {
  DAY_MS,
  formatCount,
  formatDuration,
  formatTime,
  getChartView,
  getRangeView,
  type PoolDescriptor,
  type TickRange,
} from '@rangebell/core';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/common/useNow';
import { usePriceHistory } from '../../hooks/positions/usePriceHistory';
import { sizes, spacing } from '../../theme';
import AppText from '../common/AppText';
import PriceAxis from './PriceAxis';
import PriceChartFallback from './PriceChartFallback';
import PricePlot from './PricePlot';

type Props = {
  pool: PoolDescriptor;
  poolId: string;
  /** When pool.currentTick was read. */
  updatedAt: number;
  /** Drawn as a band. */
  range?: TickRange;
  isFlipped?: boolean;
};

function formatAge(ageMs: number): string {
  const age =
    ageMs < 2 * DAY_MS
      ? formatDuration(ageMs)
      : formatCount(Math.round(ageMs / DAY_MS), 'day');
  return `${age} ago`;
}

export default function PriceChart({ pool, poolId, ...options }: Props) {
  const now = useNow();
  const historyQuery = usePriceHistory(poolId);
  const view =
    historyQuery.data && getChartView(pool, historyQuery.data, options);
  const { range, updatedAt } = options;
  const isOutOfRange =
    range && getRangeView({ ...pool, ...range }).side !== 'inside';

  return (
    <View style={styles.chart}>
      {view ? (
        <View
          accessible
          role="img"
          aria-label="Price chart"
          style={styles.plot}
        >
          <PricePlot
            view={view}
            markerColor={isOutOfRange ? 'danger' : 'textPrimary'}
          />
          <PriceAxis guides={view.guides} />
        </View>
      ) : (
        <PriceChartFallback query={historyQuery} />
      )}
      <View style={styles.timeAxis}>
        <AppText variant="micro" color="textSecondary">
          {view && formatAge(now - view.startTime)}
        </AppText>
        <AppText variant="micro" color="textSecondary">
          Updated {formatTime(updatedAt, now)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  plot: { height: sizes.chart, flexDirection: 'row', gap: spacing.xs },
  timeAxis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
