import { darkColors, lightColors } from './colors';
import { getGradientColor, getReadableColor, getSeriesColors, hasTextContrast } from './seriesColors';

const darkTheme = { colors: darkColors, isDark: true };
const lightTheme = { colors: lightColors, isDark: false };

test.each([darkTheme, lightTheme])('navy and yellow become readable on a card when isDark=$isDark', theme => {
  const { home, away } = getSeriesColors('#001060', '#FFE600', theme);

  expect(hasTextContrast(home, theme.colors.surface)).toBe(true);
  expect(hasTextContrast(away, theme.colors.surface)).toBe(true);
});

test('a colour that is already readable is unchanged', () => {
  expect(getSeriesColors('#d4101a', '#1f74b8', lightTheme)).toEqual({ home: '#d4101a', away: '#1f74b8' });
});

test.each([
  ['similar', '#C8102E'],
  ['neutral', '#FFFFFF'],
  ['missing', undefined],
  ['malformed', 'not a colour'],
])('uses the default pair when the away colour is %s', (_description, awayColor) => {
  expect(getSeriesColors('#D4101A', awayColor, darkTheme)).toEqual({
    home: darkColors.primaryText,
    away: darkColors.seriesAway,
  });
});

test.each([
  ['navy', '#001060', darkColors.white],
  ['bright red', '#EF0107', darkColors.white],
  ['yellow', '#FFE600', darkColors.ink],
])('text on %s takes the more readable of white and ink', (_name, background, expectedColor) => {
  expect(getReadableColor(background, darkColors)).toBe(expectedColor);
});

test.each([
  ['red and white', '#d4101a', '#ffffff', '#d4101a'],
  ['black and red', '#000000', '#d4101a', '#d4101a'],
  ['navy and white', '#000060', '#ffffff', '#0000cc'],
  ['black and white', '#000000', '#ffffff', lightColors.primary],
])('the gradient of a club in %s is not grey', (_name, primaryColor, secondaryColor, expectedColor) => {
  expect(getGradientColor({ primaryColor, secondaryColor }, lightColors.primary)).toBe(expectedColor);
});
