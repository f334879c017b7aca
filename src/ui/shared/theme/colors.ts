const fixedColors = {
  redCard: '#EF4444',
  yellowCard: '#FACC15',
  scrim: 'rgba(2, 6, 23, 0.7)',
  white: '#FFFFFF',
  ink: '#0F172A',
  transparent: 'transparent',
};

export const darkColors = {
  ...fixedColors,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceRaised: '#2B394F',
  border: '#2F3D53',
  track: '#2F3D53',
  outline: '#74849C',
  text: '#F8FAFC',
  textSecondary: '#CBD5E1',
  textMuted: '#A0AEC2',
  primary: '#10B981',
  onPrimary: '#04231A',
  primaryText: '#34D399',
  primaryTint: '#133E3E',
  guru: '#C9BDFF',
  onGuru: '#1B1640',
  guruTint: '#312F5C',
  warning: '#FBBF24',
  warningTint: '#36322B',
  warningBorder: '#997928',
  danger: '#FCA5A5',
  dangerTint: '#42252F',
  seriesHome: '#F5616B',
  seriesAway: '#6CB8F0',
  seriesNeutral: '#8494AB',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  ...fixedColors,
  background: '#F1F5F9',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EEF5',
  border: '#E2E8F0',
  track: '#CBD5E1',
  outline: '#7C8BA1',
  text: '#0F172A',
  textSecondary: '#334155',
  textMuted: '#55647A',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  primaryText: '#046C4E',
  primaryTint: '#D9F5E8',
  guru: '#5B34C9',
  onGuru: '#FFFFFF',
  guruTint: '#EFEBFF',
  warning: '#92400E',
  warningTint: '#FEF3D0',
  warningBorder: '#C89A6F',
  danger: '#B91C1C',
  dangerTint: '#FEE7E7',
  seriesHome: '#D4101A',
  seriesAway: '#1F74B8',
  seriesNeutral: '#7C8BA1',
};

export type Tone = 'neutral' | 'primary' | 'guru' | 'warning' | 'danger';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceRaised' },
  primary: { foreground: 'primaryText', background: 'primaryTint' },
  guru: { foreground: 'guru', background: 'guruTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};
