import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = AccessibilityProps & {
  label: string;
  onPress: () => void;
  isHighlighted?: boolean;
  /** Follows the label. */
  icon?: LucideIcon;
  disabled?: boolean;
};

export default function Chip({
  label,
  onPress,
  isHighlighted = false,
  icon,
  ...touchableProps
}: Props) {
  const color = isHighlighted ? 'accent' : 'textSecondary';
  return (
    <Touchable
      {...touchableProps}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isHighlighted && styles.highlighted]}>
        <AppText
          variant="caption"
          color={color}
          weight={isHighlighted ? 'semibold' : 'regular'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {icon && <Icon icon={icon} color={color} size="xs" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radius.md,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  highlighted: {
    borderColor: colors.accent,
    backgroundColor: colors.accentFill,
  },
  label: { flexShrink: 1 },
});
