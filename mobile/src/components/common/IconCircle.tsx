import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, tones, type Tone } from '../../theme';
import Icon from './Icon';

type Props = { icon: LucideIcon; size?: 'regular' | 'large'; tone?: Tone };

export default function IconCircle({
  icon,
  size = 'regular',
  tone = 'accent',
}: Props) {
  const { color, fill } = tones[tone];
  return (
    <View style={[styles.circle, styles[size], { backgroundColor: fill }]}>
      <Icon icon={icon} color={color} size={size === 'large' ? 'xl' : 'md'} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  regular: { width: sizes.avatar, height: sizes.avatar },
  large: { width: sizes.touchTarget, height: sizes.touchTarget },
});
