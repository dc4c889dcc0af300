import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radius, sizes, spacing, type ColorName } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = {
  title: string;
  onPress: () => void;
  variant?: keyof typeof TITLE_COLORS;
  /** Follows the title. */
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const TITLE_COLORS = {
  primary: 'textInverse',
  secondary: 'textPrimary',
  danger: 'danger',
} satisfies Record<string, ColorName>;

export default function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  style,
}: Props) {
  const titleColor = TITLE_COLORS[variant];
  return (
    <Touchable
      aria-label={title}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'primary' ? styles.filled : styles.outlined,
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        <AppText
          variant="button"
          color={titleColor}
          align="center"
          style={styles.title}
        >
          {title}
        </AppText>
        {icon && <Icon icon={icon} color={titleColor} size="sm" />}
      </View>
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={colors[titleColor]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  filled: { backgroundColor: colors.accent },
  outlined: {
    backgroundColor: colors.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
