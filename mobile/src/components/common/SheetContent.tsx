import { useContext, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { SheetContext } from './SheetContext';

type Props = {
  /** Names the dialog for VoiceOver. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export default function SheetContent({ label, style, children }: Props) {
  const insets = useSafeAreaInsets();
  const sheet = useContext(SheetContext);

  return (
    <View
      role="dialog"
      aria-label={label}
      // A flattened view has no native counterpart to receive the escape gesture.
      collapsable={false}
      onAccessibilityEscape={sheet?.requestClose}
      style={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.md },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
