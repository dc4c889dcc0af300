import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import AppText from './AppText';
import SheetModal from './SheetModal';

type Props = {
  title: string;
  /** Replaces the default heading. */
  header?: ReactNode;
  hasUnsavedChanges?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** A scrolling bottom sheet that fits its content. Render it only while it is open. */
export default function Sheet({
  title,
  header,
  children,
  ...modalProps
}: Props) {
  const insets = useSafeAreaInsets();
  return (
    <SheetModal {...modalProps}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}

          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          {header ?? (
            <AppText role="heading" variant="section">
              {title}
            </AppText>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
