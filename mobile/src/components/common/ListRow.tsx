import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  /** Defaults to a chevron when the row has onPress. Pass null for none. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  accessibilityHint?: string;
};

export default function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} />,
  disabled,
  accessibilityHint,
}: Props) {
  const content = (
    <>
      <View style={styles.titles}>
        <AppText color={titleColor}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      accessibilityHint={accessibilityHint}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  value: { maxWidth: '55%' },
});
