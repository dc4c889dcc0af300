import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, type ColorName } from '../../theme';
import AppText from '../common/AppText';

type Props = { label: string; value: string; color?: ColorName };

export default function FigureTile({ label, value, color }: Props) {
  return (
    <View accessible style={styles.tile}>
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
  // Three tiles share a row. One that needs more room, as with large text, wraps.
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    gap: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
});
