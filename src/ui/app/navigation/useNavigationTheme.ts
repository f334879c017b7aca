import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '@ui/shared/theme';

export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.primaryText,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
      },
    }),
    [colors, isDark],
  );
}
