export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = { sm: 6, md: 8, lg: 12, sheet: 20, round: 999 } as const;

export const sizes = {
  border: 1,
  indicator: 2,
  track: 4,
  tokenAvatar: 28,
  chip: 32,
  avatar: 36,
  touchTarget: 44,
  header: 52,
  chart: 104,
  tabBar: 54,
} as const;

export const iconSizes = { xs: 12, sm: 14, md: 16, lg: 18, xl: 22 } as const;

export const opacities = {
  pressed: 0.6,
  disabled: 0.4,
  backdrop: 0.6,
} as const;
