import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, type ColorName } from '../../theme';
import AppText from './AppText';

type Props = {
  label: string;
  value: string;
  color?: ColorName;
  columnCount?: 2 | 3;
};

export default function FigureTile({
  label,
  value,
  color,
  columnCount = 3,
}: Props) {
  return (
    <View
      accessible
      style={[styles.tile, columnCount === 2 ? styles.half : styles.third]}
    >
      <AppText variant="micro" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="tab" weight="semibold" color={color}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
  half: { flexBasis: '45%' },
  // A tile that needs more than a third, as with large text, starts a new row.
  third: { minWidth: '30%' },
});
