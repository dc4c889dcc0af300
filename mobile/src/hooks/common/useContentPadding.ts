import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

/** The padding of a screen's scrolling content. It clears the home indicator where no tab bar does. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + (hasTabBar ? 0 : insets.bottom),
  };
}
