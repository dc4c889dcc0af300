import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, opacities, radius, sizes, spacing } from '../../theme';

type Props = PropsWithChildren<{
  onClose: () => void;
  /** By default the sheet is as tall as its content. */
  isFullHeight?: boolean;
}>;

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

export const IsInSheetContext = createContext(false);

/** A bottom sheet that opens when it mounts and closes when it unmounts. */
export default function SheetModal({ onClose, isFullHeight, children }: Props) {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  // onDismiss also fires after an unmount, when the parent may already show another sheet.
  function handleDismiss() {
    if (modalRef.current) {
      onClose();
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
      <IsInSheetContext value={true}>{children}</IsInSheetContext>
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
