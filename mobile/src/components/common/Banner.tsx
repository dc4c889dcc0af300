import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, spacing, tones } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import TextButton from './TextButton';
import Touchable from './Touchable';

type Props = {
  message: string;
  icon: LucideIcon;
  tone?: keyof typeof BORDER_COLORS;
  /** Makes the whole banner a button with a chevron. */
  onPress?: () => void;
  action?: { title: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

const BORDER_COLORS = {
  neutral: colors.border,
  caution: colors.cautionBorder,
  danger: colors.dangerBorder,
};

export default function Banner({
  message,
  icon,
  tone = 'caution',
  onPress,
  action,
  style,
}: Props) {
  const { color, fill } = tones[tone];
  const bannerStyle = [
    styles.banner,
    { backgroundColor: fill, borderColor: BORDER_COLORS[tone] },
    style,
  ];
  const content = (
    <>
      <Icon icon={icon} color={color} size="lg" />
      <AppText variant="caption" color={color} style={styles.message}>
        {message}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={bannerStyle}>
      {content}
      <Icon icon={ChevronRight} color={color} />
    </Touchable>
  ) : (
    <View role="status" style={bannerStyle}>
      {content}
      {action && <TextButton {...action} color="textPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: sizes.border,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
