import type { ColorScheme } from './theme';
import { useTheme } from './use-theme';

/** Each color has a contrast of at least 3 on `surface`. Red is left out, because it marks errors. */
const PALETTES: Record<ColorScheme, string[]> = {
  light: ['#7A14CF', '#1F6FD6', '#0E8F87', '#B97A06', '#C23B96'],
  dark: ['#C49BFA', '#6FB1FF', '#4FD1C5', '#F2C94C', '#F58FD0'],
};
const REMAINDER_COLORS: Record<ColorScheme, string> = { light: '#8C91A0', dark: '#727586' };

export const PALETTE_SIZE = PALETTES.light.length;

/** Returns the color of a series by its index. Indexes from `PALETTE_SIZE` share a gray. */
export function useChartPalette(): (index: number) => string {
  const { colorScheme } = useTheme();
  return (index) => PALETTES[colorScheme][index] ?? REMAINDER_COLORS[colorScheme];
}
