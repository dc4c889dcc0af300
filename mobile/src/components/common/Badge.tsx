import { StyleSheet, View } from 'react-native';
import {
  MAX_COMPACT_FONT_SCALE,
  radius,
  spacing,
  tones,
  type Tone,
} from '../../theme';
import AppText from './AppText';

type Props = { label: string; tone?: Tone };

export default function Badge({ label, tone = 'neutral' }: Props) {
  const { color, fill } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <AppText
        variant="micro"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.sm,
  },
});
