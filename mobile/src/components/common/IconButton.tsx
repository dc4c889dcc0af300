import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, type ColorName } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = {
  icon: LucideIcon;
  /** Read by VoiceOver. */
  label: string;
  onPress: () => void;
  variant?: 'circle' | 'plain';
  color?: ColorName;
};

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'circle',
  color = 'textPrimary',
}: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={variant === 'circle' && styles.circle}>
        <Icon icon={icon} color={color} size="lg" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
