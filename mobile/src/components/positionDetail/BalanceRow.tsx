import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import AppText from '../common/AppText';

type Props = {
  kind?: keyof typeof TEXT_PROPS;
  label?: string;
  amount?: string;
  uncollected: string;
};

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
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  // Only the label wraps, so no digit is ever cut off.
  label: { flex: 1, minWidth: 0 },
  uncollected: { minWidth: '35%' },
});
