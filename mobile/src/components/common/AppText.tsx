import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  colors,
  fontFamilies,
  fontWeights,
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from '../../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof fontWeights;
  align?: 'center' | 'right';
  monospace?: boolean;
};

export default function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  monospace,
  style,
  ...textProps
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontWeight: fontWeights[weight] },
        monospace && styles.monospace,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  monospace: { fontFamily: fontFamilies.monospace },
});
