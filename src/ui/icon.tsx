import { SymbolView, type AndroidSymbol, type SFSymbol } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { ColorRole } from './theme';
import { useFontScale } from './use-font-scale';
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
  const fontScale = useFontScale();
  // On Android a symbol is a glyph that the system scales like text, inside a view that would clip it.
  const glyphSize = Platform.OS === 'android' ? size / fontScale : size;
  return (
    <SymbolView
      name={{ ios, android: material, web: material }}
      tintColor={colors[color]}
      size={glyphSize}
      style={{ width: size, height: size }}
      aria-hidden
    />
  );
}
