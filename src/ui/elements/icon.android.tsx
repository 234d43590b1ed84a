import { isLoaded, useFonts } from 'expo-font';
import materialSymbols from 'expo-symbols/androidWeights/regular';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { IconProps } from './icon';
import { useTheme } from '../theme/use-theme';

/** Loads the icon font, and returns true once it has loaded or failed. */
export function useIconFont(): boolean {
  const [isFontLoaded, error] = useFonts({ [materialSymbols.name]: materialSymbols.font });
  return isFontLoaded || error !== null;
}

/**
 * Draws the symbol as a ligature of its name in the icon font. `SymbolView` would load the font again for each icon,
 * and stay empty until its second render.
 */
export function Icon({ source, color = 'textSecondary', size = 22 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{
        width: size,
        height: size,
        fontFamily: materialSymbols.name,
        fontSize: size,
        lineHeight: size,
        color: colors[color],
      }}
    >
      {isLoaded(materialSymbols.name) && source.material}
    </Text>
  );
}
