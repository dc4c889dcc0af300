import { formatTime, type PoolSortField } from '@rangebell/core';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/common/useNow';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import AppText from '../common/AppText';
import TextTabs from '../common/TextTabs';

type Props = {
  sortField: PoolSortField;
  /** The newest update among the listed pools, or 0 without pools. */
  updatedAt: number;
  onChange: (sortField: PoolSortField) => void;
};

const SORT_TABS = [
  { value: 'tvlUsd', label: 'TVL' },
  { value: 'volume24hUsd', label: 'Volume' },
  { value: 'feeApr', label: 'Fee APR' },
] as const;

export default function PoolSortBar({ sortField, updatedAt, onChange }: Props) {
  const now = useNow();
  return (
    <View style={styles.bar}>
      <View style={styles.tabs}>
        <TextTabs tabs={SORT_TABS} value={sortField} onChange={onChange} />
      </View>
      {updatedAt > 0 && (
        <AppText
          variant="micro"
          color="textTertiary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          Updated {formatTime(updatedAt, now)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tabs: { flex: 1 },
});
