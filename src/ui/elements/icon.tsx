import { SymbolView, type AndroidSymbol, type SFSymbol } from 'expo-symbols';
import type { ReactElement } from 'react';
import type { ColorRole } from '../theme/theme';
import { useTheme } from '../theme/use-theme';

/** An SF Symbol and its Material Symbols equivalent. */
export interface IconSource {
  ios: SFSymbol;
  material: AndroidSymbol;
}

export interface IconProps {
  source: IconSource;
  color?: ColorRole;
  size?: number;
}

/** Returns whether icons can be drawn. Only Android waits for a font. */
export function useIconFont(): boolean {
  return true;
}

/** Decorative: the enclosing control has the accessibility label. */
export function Icon({ source: { ios, material }, color = 'textSecondary', size = 22 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SymbolView
      name={{ ios, android: material, web: material }}
      tintColor={colors[color]}
      size={size}
      style={{ width: size, height: size }}
      aria-hidden
    />
  );
}
