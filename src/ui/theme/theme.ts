import type { TextStyle, ViewStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F2F3F7',
  surface: '#FFFFFF',
  separator: '#DDDFE6',
  text: '#1B1B22',
  textSecondary: '#5A6070',
  accent: '#7A14CF',
  accentFill: '#F1E6FC',
  onAccent: '#FFFFFF',
  positive: '#0B6E56',
  positiveFill: '#DDF4EA',
  negative: '#BE1428',
  negativeFill: '#FDE7E9',
  warning: '#7A5A00',
  warningFill: '#FFF1C7',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorRole = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0C0C11',
  surface: '#1B1B23',
  separator: '#30303B',
  text: '#F3F3F7',
  textSecondary: '#A6A9B8',
  accent: '#C49BFA',
  accentFill: '#33224D',
  onAccent: '#1B0B30',
  positive: '#5FD6AE',
  positiveFill: '#12352B',
  negative: '#FF8F96',
  negativeFill: '#45191E',
  warning: '#F2C94C',
  warningFill: '#3A2F0B',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const TYPOGRAPHY = {
  amountInput: { fontSize: 44, lineHeight: 52, fontWeight: '600' },
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  secondary: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

/** The limit for text in a header, a toolbar or a keypad, which can neither grow nor scroll. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { card: 16, control: 12, pill: 999 };

export const MIN_TOUCH_SIZE = 48;

// eslint-disable-next-line no-restricted-syntax -- A CSS value is not translated.
export const FLOATING_SHADOW: ViewStyle = { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.22)' };

export const SHEET_WIDTH = 540;
