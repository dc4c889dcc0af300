import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import AppText from './AppText';
import SheetContent from './SheetContent';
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
  return (
    <SheetModal {...modalProps}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent label={title}>
          {header ?? (
            <AppText role="heading" variant="section">
              {title}
            </AppText>
          )}
          {children}
        </SheetContent>
      </BottomSheetScrollView>
    </SheetModal>
  );
}
