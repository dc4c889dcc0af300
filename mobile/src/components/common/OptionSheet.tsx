import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Sheet from './Sheet';
import Touchable from './Touchable';

type Props<Value> = {
  title: string;
  description?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** A single-choice sheet that closes once an option is chosen. */
export default function OptionSheet<Value extends string | number | null>({
  title,
  description,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>) {
  function selectValue(newValue: Value) {
    onChange(newValue);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {description !== undefined && (
        <AppText variant="tab" color="textSecondary">
          {description}
        </AppText>
      )}
      <View role="radiogroup">
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectValue(option.value)}
              style={styles.option}
            >
              <AppText
                color={isSelected ? 'accent' : 'textPrimary'}
                style={styles.label}
              >
                {option.label}
              </AppText>
              {isSelected && <Icon icon={Check} color="accent" size="lg" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flex: 1, paddingVertical: spacing.md },
});
