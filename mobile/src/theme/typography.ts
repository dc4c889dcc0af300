import type { TextStyle } from 'react-native';

export const fontWeights = {
  regular: '400',
  medium: '500',
  semibold: '600',
} as const;

export const fontFamilies = {
  system: 'System',
  monospace: 'ui-monospace',
} as const;

/** Covers every standard Dynamic Type size and the first accessibility size. */
export const MAX_FONT_SCALE = 1.8;

/** For text in rows that cannot grow, such as tabs and badges. */
export const MAX_COMPACT_FONT_SCALE = 1.35;

const { regular, semibold } = fontWeights;

export const typography = {
  brand: { fontSize: 34, lineHeight: 41, fontWeight: semibold },
  headline: { fontSize: 28, lineHeight: 34, fontWeight: semibold },
  title: { fontSize: 22, lineHeight: 28, fontWeight: semibold },
  section: { fontSize: 16, lineHeight: 22, fontWeight: semibold },
  button: { fontSize: 15, lineHeight: 20, fontWeight: semibold },
  body: { fontSize: 14, lineHeight: 20, fontWeight: regular },
  tab: { fontSize: 13, lineHeight: 18, fontWeight: regular },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: regular },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: regular },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
