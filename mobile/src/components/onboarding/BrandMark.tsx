import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';

const BELL_SIZE = 42;
const STROKE_WIDTH = 3;

/** A bell between the brackets of a price range. */
export default function BrandMark() {
  return (
    <View aria-hidden style={styles.mark}>
      <View style={styles.bracket} />
      <Bell
        color={colors.accent}
        size={BELL_SIZE}
        strokeWidth={STROKE_WIDTH}
        absoluteStrokeWidth
      />
      <View style={[styles.bracket, styles.mirrored]} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center' },
  bracket: {
    width: spacing.md,
    height: BELL_SIZE + spacing.md,
    borderWidth: STROKE_WIDTH,
    borderRightWidth: 0,
    borderRadius: sizes.indicator,
    borderColor: colors.accent,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});
