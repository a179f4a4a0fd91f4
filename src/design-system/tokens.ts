// No React Native imports: the PDF reports use these values too.

export const colors = {
  background: '#101214',
  surface: '#181B1F',
  surfacePressed: '#22262B',
  surfaceSelected: '#2A2F35',
  surfaceDisabled: '#2B3036',
  hairline: '#343A41',
  controlBorder: '#737D89',
  text: '#FAFAFB',
  textSecondary: '#D9DDE3',
  textTertiary: '#B5BDC8',
  textDisabled: '#8C949F',
  textOnPrimary: '#101214',
  scrim: 'rgba(0, 0, 0, 0.72)',
  hairlineOnTone: 'rgba(255, 255, 255, 0.2)',
  trackOnTone: 'rgba(0, 0, 0, 0.32)',
} as const;

export type Tone = 'ok' | 'action' | 'overLimit' | 'primary' | 'neutral';

export const tones: Record<Tone, { foreground: string; tint: string; heroFill: string }> = {
  ok: { foreground: '#58D9BC', tint: '#123D36', heroFill: '#0E4B43' },
  action: { foreground: '#F0C36A', tint: '#3E311A', heroFill: '#4A3518' },
  overLimit: { foreground: '#FF879F', tint: '#421F2A', heroFill: '#421F2A' },
  primary: { foreground: '#89CEFF', tint: '#173650', heroFill: '#112B46' },
  neutral: { foreground: '#D9DDE3', tint: '#22262B', heroFill: '#2A2F35' },
};

export const printColors = {
  background: '#FFFFFF',
  surface: '#F4F5F7',
  hairline: '#D5D9DF',
  text: '#171A2B',
  textSecondary: '#525A68',
} as const;

export const printTones: Record<Tone, { foreground: string; tint: string }> = {
  ok: { foreground: '#087665', tint: '#DDF7F0' },
  action: { foreground: '#875900', tint: '#FFF1D2' },
  overLimit: { foreground: '#B32646', tint: '#FCE8ED' },
  primary: { foreground: '#176397', tint: '#E1F1FF' },
  neutral: { foreground: '#171A2B', tint: '#FFFFFF' },
};

/** Overlaid chart series differ in dash pattern as well as colour, and avoid the verdict colours. */
export const seriesStyles = [
  { color: '#89CEFF', printColor: '#176397', dashArray: undefined },
  { color: '#FAFAFB', printColor: '#171A2B', dashArray: '7 3' },
  { color: '#C3A6FF', printColor: '#6B3FC4', dashArray: '2 3' },
  { color: '#B5BDC8', printColor: '#525A68', dashArray: '9 3 2 3' },
] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { control: 4, panel: 6, dialog: 8, sheet: 10, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  field: 52,
  button: 56,
  row: 68,
  tabBar: 68,
  contentMaxWidth: 600,
  hairline: 1,
  controlBorder: 1.5,
  rail: 3,
  iconSmall: 18,
  icon: 22,
  iconLarge: 32,
} as const;

export const durationsMs = { fast: 140, standard: 220 } as const;

export const PRESSED_OPACITY = 0.76;

export type FontWeight = '500' | '700' | '800';

export const typography = {
  reading: { fontSize: 76, lineHeight: 84, letterSpacing: -2, fontWeight: '800' },
  readingCompact: { fontSize: 56, lineHeight: 64, letterSpacing: -1.5, fontWeight: '800' },
  display: { fontSize: 34, lineHeight: 41, letterSpacing: -1, fontWeight: '800' },
  title: { fontSize: 26, lineHeight: 33, letterSpacing: -0.7, fontWeight: '800' },
  metric: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, fontWeight: '800' },
  heading: { fontSize: 20, lineHeight: 27, letterSpacing: -0.35, fontWeight: '800' },
  body: { fontSize: 16, lineHeight: 24, letterSpacing: -0.1, fontWeight: '500' },
  bodyStrong: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1, fontWeight: '700' },
  label: { fontSize: 15, lineHeight: 21, letterSpacing: -0.1, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, fontWeight: '500' },
  captionStrong: { fontSize: 13, lineHeight: 18, letterSpacing: 0, fontWeight: '700' },
  small: { fontSize: 12, lineHeight: 16, letterSpacing: 0, fontWeight: '500' },
  smallStrong: { fontSize: 12, lineHeight: 16, letterSpacing: 0, fontWeight: '700' },
} as const;

export type TextVariant = keyof typeof typography;
