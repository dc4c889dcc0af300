import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';

type Props = ViewProps;

export default function Card({ style, ...viewProps }: Props) {
  return <View {...viewProps} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
