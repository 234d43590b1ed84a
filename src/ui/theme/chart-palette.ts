import type { ColorRole, ColorScheme } from './theme';
import { useTheme } from './use-theme';

/** Each color has a contrast of at least 3 on `surface`. Red is left out, because it marks errors. */
const PALETTES: Record<ColorScheme, string[]> = {
  light: ['#7A14CF', '#1F6FD6', '#0E8F87', '#B97A06', '#C23B96'],
  dark: ['#C49BFA', '#6FB1FF', '#4FD1C5', '#F2C94C', '#F58FD0'],
};
const REMAINDER_COLORS: Record<ColorScheme, string> = { light: '#8C91A0', dark: '#727586' };

export const PALETTE_SIZE = PALETTES.light.length;

/** A color of the theme, or an index into the palette. Indexes from `PALETTE_SIZE` share a gray. */
export type SeriesColor = ColorRole | number;

export function useChartPalette(): (color: SeriesColor) => string {
  const { colors, colorScheme } = useTheme();
  return (color) =>
    typeof color === 'number' ? (PALETTES[colorScheme][color] ?? REMAINDER_COLORS[colorScheme]) : colors[color];
}
