import { createContext, use, useMemo } from 'react';
import { darkColors, lightColors, type ColorName, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

/** A token name, or a hex colour that comes from data, such as a club's. */
export type ColorValue = ColorName | (string & {});

export const darkTheme: Theme = { colors: darkColors, isDark: true };
export const lightTheme: Theme = { colors: lightColors, isDark: false };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** `createStyles` must be declared at module level, so that its result is memoized. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}

export function useColor(color: ColorValue): string {
  const colors: Record<string, string | undefined> = useTheme().colors;
  return colors[color] ?? color;
}
