import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors, iconSizes, type ColorName } from '../../theme';

type Props = {
  icon: LucideIcon;
  color?: ColorName;
  size?: keyof typeof iconSizes;
};

function Icon({ icon: Glyph, color = 'textSecondary', size = 'md' }: Props) {
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      size={iconSizes[size]}
      style={styles.icon}
    />
  );
}

export default memo(Icon);

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
