import type { LucideIcon } from 'lucide-react-native';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = {
  actionTitle: string;
  actionIcon: LucideIcon;
  onAction: () => void;
  children: ReactNode;
};

/** Reveals a destructive action on a left swipe. The row must also offer it as a VoiceOver action. */
export default function SwipeableRow({
  actionTitle,
  actionIcon,
  onAction,
  children,
}: Props) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function handlePress() {
    swipeableRef.current?.close();
    onAction();
  }

  function renderAction() {
    return (
      <View style={styles.actionArea}>
        {isRevealed && (
          <Touchable onPress={handlePress} style={styles.action}>
            <Icon icon={actionIcon} color="textInverse" size="lg" />
            <AppText
              variant="caption"
              weight="semibold"
              color="textInverse"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {actionTitle}
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.screen },
  actionArea: { width: 2 * sizes.touchTarget, paddingLeft: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radius.md,
    backgroundColor: colors.danger,
  },
});
