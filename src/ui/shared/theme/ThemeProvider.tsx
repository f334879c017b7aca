import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { darkTheme, lightTheme, ThemeContext } from './useTheme';

/** The only subscriber to the system colour scheme, so that every component changes theme in one render. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const isDark = useColorScheme() === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
