import type { TextStyle, ViewStyle } from 'react-native';
import { COLORS, type Colors } from './theme';
import { useTheme } from './use-theme';

/** Builds the styles once for each color scheme, and returns a hook that selects the current ones. */
export function createStyles<const Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = { light: buildStyles(COLORS.light), dark: buildStyles(COLORS.dark) };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
