import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTheme } from '../theme/use-theme';

/** Gives native headers, screens and the status bar the app's colors. */
export function NavigationThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors, colorScheme } = useTheme();
  const isDark = colorScheme === 'dark';
  const navigationColors = {
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.separator,
    notification: colors.negative,
  };
  return (
    <ThemeProvider value={{ ...DefaultTheme, dark: isDark, colors: navigationColors }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
