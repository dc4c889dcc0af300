import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';
import AppText from '../common/AppText';
import LoadingState from '../common/LoadingState';
import TextButton from '../common/TextButton';

type Props = { query: UseQueryResult };

function getMessage({ isPaused, isError }: UseQueryResult): string {
  if (isPaused) {
    return 'The chart will load when your connection is back.';
  }
  return isError
    ? "Couldn't load the chart."
    : 'The chart appears after the first hour of prices.';
}

/** Takes the height of the plot, so that the content below it does not move. */
export default function PriceChartFallback({ query }: Props) {
  return (
    <View style={styles.box}>
      {query.isLoading ? (
        <LoadingState label="Loading the price chart" />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          {getMessage(query)}
        </AppText>
      )}
      {query.isError && <TextButton title="Retry" onPress={query.refetch} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.chart,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
});
