import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import {
  MAX_COMPACT_FONT_SCALE,
  sizes,
  spacing,
  type ColorName,
} from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = {
  title: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorName;
};

export default function TextButton({
  title,
  onPress,
  icon,
  color = 'accent',
}: Props) {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      {icon && <Icon icon={icon} color={color} size="sm" />}
      <AppText
        variant="tab"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
