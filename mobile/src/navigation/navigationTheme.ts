import { DarkTheme, type Theme } from '@react-navigation/native';
import { colors } from '../theme';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.screen,
    card: colors.screen,
    text: colors.textPrimary,
    border: colors.border,
    notification: colors.danger,
  },
};
