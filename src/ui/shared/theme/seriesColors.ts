import { colord, extend, type Colord } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { useMemo } from 'react';
import { useTheme, type Theme } from './useTheme';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const MIN_HUE_DISTANCE = 40;
const MIN_CHROMA = 40;
const LIGHTNESS_STEP = 0.02;
const MIN_GRADIENT_LIGHTNESS = 40;

export interface SeriesColors {
  home: string;
  away: string;
}

type ClubColor = string | null | undefined;

export function hasTextContrast(foreground: string, background: string): boolean {
  return colord(foreground).contrast(background) >= MIN_TEXT_CONTRAST;
}

/** White where it is readable on `background` or beats ink, as it does on a bright red; otherwise ink. */
export function getReadableColor(background: string, { white, ink }: Theme['colors']): string {
  const color = colord(background);
  return color.contrast(white) >= Math.min(color.contrast(ink), MIN_TEXT_CONTRAST) ? white : ink;
}

function parseChromaticColor(clubColor: ClubColor): Colord | undefined {
  if (!clubColor) return undefined;
  const color = colord(clubColor);
  const { r, g, b } = color.toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b) >= MIN_CHROMA ? color : undefined;
}

function getHueDistance(first: Colord, second: Colord): number {
  const distance = Math.abs(first.hue() - second.hue());
  return Math.min(distance, 360 - distance);
}

function raiseContrast(color: Colord, { colors, isDark }: Theme): string {
  let adjusted = color.alpha(1);
  while (!hasTextContrast(adjusted.toHex(), colors.surface)) {
    adjusted = isDark ? adjusted.lighten(LIGHTNESS_STEP) : adjusted.darken(LIGHTNESS_STEP);
  }
  return adjusted.toHex();
}

/** Returns the club colours, readable on `surface`, or a default pair when they cannot be told apart. */
export function getSeriesColors(homeColor: ClubColor, awayColor: ClubColor, theme: Theme): SeriesColors {
  const home = parseChromaticColor(homeColor);
  const away = parseChromaticColor(awayColor);
  if (!home || !away || getHueDistance(home, away) <= MIN_HUE_DISTANCE) {
    return { home: theme.colors.primaryText, away: theme.colors.seriesAway };
  }
  return { home: raiseContrast(home, theme), away: raiseContrast(away, theme) };
}

/** Returns the club's first chromatic colour, else `fallback`. A dark one is lightened, or it would fade to grey. */
export function getGradientColor(
  club: { primaryColor: string; secondaryColor: string },
  fallback: string,
): string {
  const color = parseChromaticColor(club.primaryColor) ?? parseChromaticColor(club.secondaryColor);
  if (!color) return fallback;
  const hsl = color.toHsl();
  return (hsl.l < MIN_GRADIENT_LIGHTNESS ? colord({ ...hsl, l: MIN_GRADIENT_LIGHTNESS }) : color).toHex();
}

export function useSeriesColors(homeColor: ClubColor, awayColor: ClubColor): SeriesColors {
  const theme = useTheme();
  return useMemo(() => getSeriesColors(homeColor, awayColor, theme), [homeColor, awayColor, theme]);
}
