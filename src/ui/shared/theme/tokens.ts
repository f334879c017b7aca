import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 6, md: 8, lg: 12, xl: 16, xxl: 24 } as const;

export const radii = { small: 8, input: 12, tile: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const FLOATING_SHADOW = '0 4px 14px rgba(2, 6, 23, 0.35)';

export const durationsMs = {
  control: 180,
  sheetIn: 280,
  sheetOut: 200,
  bar: 400,
  flash: 1200,
  pulse: 1600,
} as const;

/** Android selects a bundled font by file name and iOS by PostScript name; the two are equal. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 44, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  figure: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  code: { fontFamily: fonts.bold, fontSize: 10, lineHeight: 12 },
} as const satisfies Record<string, TextStyle>;
