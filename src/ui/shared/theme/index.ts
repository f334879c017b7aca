export { toneColors, type ColorName, type Tone } from './colors';
export * from './fontScale';
export { getGradientColor, getReadableColor, useSeriesColors, type SeriesColors } from './seriesColors';
export { ThemeProvider } from './ThemeProvider';
export * from './tokens';
export { useColor, useStyles, useTheme, type ColorValue, type Theme } from './useTheme';
