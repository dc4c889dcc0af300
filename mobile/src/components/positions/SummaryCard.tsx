import {
  formatInteger,
  formatUsd,
  formatUsdRounded,
  getPositionTotals,
  type Position,
} from '@rangebell/core';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAmountMask } from '../../hooks/common/useAmountMask';
import { usePreference } from '../../store/preferences';
import { colors, MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FigureTile from '../common/FigureTile';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

type Props = { title: string; positions: Position[] };

function SummaryCard({ title, positions }: Props) {
  const [hideAmounts, setHideAmounts] = usePreference('hideAmounts');
  const maskAmount = useAmountMask();
  const totals = getPositionTotals(positions);

  return (
    <Card testID="summary-card" style={styles.card}>
      <View style={styles.header}>
        <Touchable
          role="switch"
          aria-label={`${title}, hide amounts`}
          aria-checked={hideAmounts}
          onPress={() => setHideAmounts(!hideAmounts)}
          style={styles.toggle}
        >
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
          <Icon icon={hideAmounts ? EyeOff : Eye} size="sm" />
        </Touchable>
        {totals.unpricedCount > 0 && (
          <AppText variant="caption" color="textSecondary">
            {formatInteger(totals.unpricedCount)} unpriced
          </AppText>
        )}
      </View>
      <AppText
        variant="headline"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {maskAmount(formatUsd(totals.valueUsd))}
      </AppText>
      <View style={styles.tiles}>
        <FigureTile
          label="In range"
          value={`${formatInteger(totals.inRangeCount)} of ${formatInteger(totals.openCount)}`}
          color={totals.inRangeCount > 0 ? 'success' : 'textPrimary'}
        />
        <FigureTile
          label="Out of range"
          value={
            totals.outOfRangeCount > 0
              ? maskAmount(formatUsdRounded(totals.outOfRangeValueUsd))
              : 'None'
          }
          color={totals.outOfRangeCount > 0 ? 'danger' : 'textPrimary'}
        />
        <FigureTile
          label="Uncollected"
          value={maskAmount(formatUsd(totals.uncollectedUsd))}
          color="accent"
        />
      </View>
    </Card>
  );
}

export default memo(SummaryCard);

const styles = StyleSheet.create({
  card: { paddingTop: 0, borderColor: colors.accentBorder },
  // The toggle's touch target overlaps the headline below it.
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: -spacing.md,
  },
  toggle: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
  title: { flexShrink: 1 },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
