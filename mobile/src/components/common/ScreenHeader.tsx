import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';

type Props = {
  title: string;
  subtitle?: string;
  /** Adds a back button and uses the smaller title of a pushed screen. */
  onBack?: () => void;
  /** Trailing buttons or a badge. */
  children?: ReactNode;
};

export default function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
}: Props) {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={onBack ? 'section' : 'title'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="micro"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // An icon button's target extends spacing.xs past its circle, which aligns the circle with the content.
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  titles: { flex: 1, padding: spacing.xs },
});
