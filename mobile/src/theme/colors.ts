export const colors = {
  screen: '#050505',
  card: '#14161B',
  tile: '#191B22',
  border: '#2A2D33',

  inactiveRange: '#5C656C',
  switchThumb: '#FFFFFF',

  textPrimary: '#F4F7F8',
  textSecondary: '#8F9EA3',
  textTertiary: '#7C8A8F',
  /** Text on an accent or danger background. */
  textInverse: '#050505',

  accent: '#D6A832',
  accentFill: 'rgba(214, 168, 50, 0.16)',
  accentBorder: 'rgba(214, 168, 50, 0.32)',
  success: '#19C37D',
  successFill: 'rgba(25, 195, 125, 0.14)',
  danger: '#F05A5A',
  dangerFill: 'rgba(240, 90, 90, 0.12)',
  dangerBorder: 'rgba(240, 90, 90, 0.4)',
  caution: '#F3B34A',
  cautionFill: 'rgba(243, 179, 74, 0.1)',
  cautionBorder: 'rgba(243, 179, 74, 0.4)',
} as const;

export type ColorName = keyof typeof colors;

export type Tone = 'neutral' | 'accent' | 'success' | 'caution' | 'danger';

/** The foreground and background of a badge or banner. */
export const tones: Record<Tone, { color: ColorName; fill: string }> = {
  neutral: { color: 'textSecondary', fill: colors.tile },
  accent: { color: 'accent', fill: colors.accentFill },
  success: { color: 'success', fill: colors.successFill },
  caution: { color: 'caution', fill: colors.cautionFill },
  danger: { color: 'danger', fill: colors.dangerFill },
};

/** Backgrounds of lettered token avatars, by token kind. */
export const tokenFills = {
  stablecoin: '#17436F',
  bitcoin: '#5E3F14',
  ether: '#30376B',
  native: '#14523F',
  other: '#4B2766',
  unlisted: colors.border,
} as const;
