import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  colors,
  fontFamilies,
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  typography,
} from '../../theme';
import ErrorText from './ErrorText';
import Icon from './Icon';
import { SheetContext } from './SheetContext';

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  /** Read by VoiceOver, and the default placeholder. */
  label: string;
  errorMessage?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  monospace?: boolean;
};

const MAX_INPUT_HEIGHT = 3 * sizes.touchTarget;

export default function TextField({
  label,
  errorMessage,
  icon,
  trailing,
  monospace,
  ...inputProps
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const isInSheet = useContext(SheetContext) !== null;
  // A sheet moves above the keyboard only for its own input component.
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          isInSheet && styles.sheetBox,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="textTertiary" />}
        <Input
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, monospace && styles.monospace]}
        />
        {trailing}
      </View>
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.md,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  sheetBox: { backgroundColor: colors.tile },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    color: colors.textPrimary,
    fontSize: typography.body.fontSize,
  },
  monospace: { fontFamily: fontFamilies.monospace },
});
