import { SymbolView, type AndroidSymbol, type SFSymbol } from 'expo-symbols';
import type { ReactElement } from 'react';
import type { ColorRole } from './theme';
import { useTheme } from './use-theme';

/** An SF Symbol and its Material Symbols equivalent. */
export interface IconSource {
  ios: SFSymbol;
  material: AndroidSymbol;
}

interface IconProps {
  source: IconSource;
  color?: ColorRole;
  size?: number;
}

/** Decorative: the enclosing control has the accessibility label. */
export function Icon({ source: { ios, material }, color = 'textSecondary', size = 22 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SymbolView name={{ ios, android: material, web: material }} tintColor={colors[color]} size={size} aria-hidden />
  );
}
