import type { TextStyle } from 'react-native';

const lightPalette = {
  accent: '#C2410C',
  onAccent: '#FFFFFF',
  accentTint: '#FFF3EC',
  selection: 'rgba(194, 65, 12, 0.25)',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  fill: '#F3F4F6',
  border: '#E6E8EB',
  outline: '#C9CED6',
  text: '#1A1F27',
  secondaryText: '#616B79',
  inverse: '#1A1F27',
  onInverse: '#FFFFFF',
  star: '#F5A100',
  success: '#1B6B3A',
  successFill: '#E4F5EA',
  warning: '#7A5200',
  warningFill: '#FFF3D6',
  error: '#C22F2F',
  errorFill: '#FFF0F0',
  scrim: 'rgba(0, 0, 0, 0.6)',
  mediaBackground: '#000000',
  onMedia: '#FFFFFF',
};

export type Colors = typeof lightPalette;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';
export type ThemeMode = ColorScheme | 'system';

const darkPalette: Colors = {
  ...lightPalette,
  accent: '#FF8447',
  onAccent: '#1F0E05',
  accentTint: '#33200F',
  selection: 'rgba(255, 132, 71, 0.35)',
  surface: '#1B1D21',
  raised: '#34383F',
  fill: '#2A2D32',
  border: '#32353B',
  outline: '#555B65',
  text: '#ECEEF1',
  secondaryText: '#A0A7B1',
  inverse: '#ECEEF1',
  onInverse: '#1A1F27',
  success: '#7BD99C',
  successFill: '#17301F',
  warning: '#F5C866',
  warningFill: '#382C10',
  error: '#FF9191',
  errorFill: '#3A1B1B',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightPalette, dark: darkPalette };

/** Each has a contrast ratio of at least 4.5 against `onMedia`. */
export const avatarColors = ['#B4531A', '#3A67B1', '#8A4BAF', '#1F7A55', '#B23A62', '#1C7285'] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { badge: 8, control: 14, card: 20, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, tabBar: 56 } as const;

export const floatingShadow = '0 2px 10px rgba(0, 0, 0, 0.14)';

/** Limits on the phone's text size setting. Titles, and labels that share one line, grow less than body text. */
export const MAX_FONT_SCALE = 2;
export const MAX_COMPACT_FONT_SCALE = 1.4;

export const typography = {
  title: { fontSize: 27, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
  headline: { fontSize: 22, lineHeight: 29, fontWeight: '800', letterSpacing: -0.4 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  control: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
