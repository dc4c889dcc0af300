import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '../../theme';
import Icon from './Icon';

type Props = { icon: LucideIcon; size?: 'regular' | 'large' };

export default function IconCircle({ icon, size = 'regular' }: Props) {
  return (
    <View style={[styles.circle, styles[size]]}>
      <Icon icon={icon} color="accent" size={size === 'large' ? 'xl' : 'md'} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentFill,
  },
  regular: { width: sizes.avatar, height: sizes.avatar },
  large: { width: sizes.touchTarget, height: sizes.touchTarget },
});
