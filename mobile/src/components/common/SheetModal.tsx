import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useLayoutEffect, useRef, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../device';
import { colors, opacities, radius, sizes, spacing } from '../../theme';
import { SheetContext } from './SheetContext';

type Props = PropsWithChildren<{
  onClose: () => void;
  /** By default the sheet is as tall as its content. */
  isFullHeight?: boolean;
  /** Asks before a swipe or a tap outside closes the sheet. The caller must hold the unsaved state. */
  hasUnsavedChanges?: boolean;
}>;

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: "What you entered hasn't been saved.",
  confirmLabel: 'Discard',
};

/** A bottom sheet that opens when it mounts and closes when it unmounts. */
export default function SheetModal({
  onClose,
  isFullHeight,
  hasUnsavedChanges,
  children,
}: Props) {
  const device = useDevice();
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  /** Resolves to false when the user keeps the sheet open. */
  async function requestClose(): Promise<boolean> {
    const shouldClose =
      !hasUnsavedChanges || (await device.confirmAction(DISCARD_CONFIRMATION));
    if (shouldClose) {
      onClose();
    }
    return shouldClose;
  }

  // onDismiss also fires after an unmount, when the parent may already show another sheet.
  async function handleDismiss() {
    if (modalRef.current && !(await requestClose())) {
      modalRef.current?.present();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      // The default makes the sheet one element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <SheetContext value={{ requestClose }}>{children}</SheetContext>
    </BottomSheetModal>
  );
}

function Container({ children }: PropsWithChildren) {
  return (
    <View
      accessibilityViewIsModal

      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={opacities.backdrop}
      accessibilityLabel="Close"
    />
  );
}

function Background() {
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.avatar,
    height: sizes.track,
    marginVertical: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
});
