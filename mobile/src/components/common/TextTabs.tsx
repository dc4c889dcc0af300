import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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

type Props<Value> = {
  tabs: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** How much of the preceding tabs stays visible beside the selected one. */
const SCROLL_MARGIN = 3 * sizes.touchTarget;

export default function TextTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<Record<string, number>>(
    {},
  );
  const selectedOffset = offsetsByValue[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SCROLL_MARGIN),
    });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {tabs.map((tab, index) => {
        const isSelected = tab.value === value;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={`${index}:${tab.value}`}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsByValue(offsets => ({
                ...offsets,
                [tab.value]: layout.x,
              }))
            }
            style={styles.tab}
          >
            <View style={styles.label}>
              {tab.icon && <Icon icon={tab.icon} color={color} size="xs" />}
              <AppText
                variant="tab"
                color={color}
                weight={isSelected ? 'semibold' : 'medium'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {tab.label}
              </AppText>
            </View>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, minHeight: sizes.touchTarget },
  content: { gap: spacing.lg },
  tab: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  indicator: {
    position: 'absolute',
    bottom: spacing.xs,
    width: spacing.lg,
    height: sizes.indicator,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
