import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import AppText from '../common/AppText';

type Props = {
  kind?: keyof typeof TEXT_PROPS;
  label?: string;
  amount?: string;
  uncollected: string;
};

const UNCOLLECTED_COLUMN_WIDTH = 108;

const TEXT_PROPS = {
  heading: { variant: 'caption', color: 'textSecondary' },
  token: { variant: 'tab', color: 'textPrimary' },
  total: { variant: 'tab', color: 'textPrimary', weight: 'semibold' },
} as const;

export default function BalanceRow({
  kind = 'token',
  label,
  amount,
  uncollected,
}: Props) {
  const textProps = {
    ...TEXT_PROPS[kind],
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  };
  return (
    <View accessible style={styles.row}>
      <AppText {...textProps} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.figures}>
        <AppText {...textProps} align="right">
          {amount}
        </AppText>
        <AppText
          {...textProps}
          align="right"
          color={kind === 'total' ? 'accent' : textProps.color}
          style={styles.uncollected}
        >
          {uncollected}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The figures move below a label that leaves them no room, so no digit is cut off.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, maxWidth: '100%' },
  figures: { flexDirection: 'row', gap: spacing.md },
  uncollected: { minWidth: UNCOLLECTED_COLUMN_WIDTH },
});
