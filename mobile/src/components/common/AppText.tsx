import { mapValues } from 'es-toolkit';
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
        variantStyles[variant],
        colorStyles[color],
        weight && weightStyles[weight],
        align && styles[align],
        monospace && styles.monospace,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const colorStyles = StyleSheet.create(mapValues(colors, color => ({ color })));
const weightStyles = StyleSheet.create(
  mapValues(fontWeights, fontWeight => ({ fontWeight })),
);

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  monospace: { fontFamily: fontFamilies.monospace },
});
