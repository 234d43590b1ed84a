import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPOGRAPHY, type ColorRole } from './theme';
import { useTheme } from './use-theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorRole;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText maxFontSizeMultiplier={2} {...props} style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} />
  );
}
