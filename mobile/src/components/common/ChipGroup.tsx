import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Chip from './Chip';

type Props<Value> = {
  /** Names the group for VoiceOver. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single-choice row that scrolls to the screen's edges from inside the screen padding. */
export default function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isHighlighted={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.xs + spacing.xxs, paddingHorizontal: spacing.lg },
});
