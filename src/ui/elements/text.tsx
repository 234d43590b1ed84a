import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPOGRAPHY, type ColorRole } from '../theme/theme';
import { useIsLargeText } from '../theme/use-is-large-text';
import { useTheme } from '../theme/use-theme';

/** The largest font size × character count at which an amount fits between two buttons on a 360 pt phone. */
const FITTED_TEXT_EXTENT = 440;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorRole;
}

export function Text({
  variant = 'body',
  color = 'text',
  numberOfLines,
  style,
  'aria-live': liveRegion,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  // A text that grows fully with large text needs twice the lines to show the same words.
  const needsMoreLines = useIsLargeText() && !props.adjustsFontSizeToFit && props.maxFontSizeMultiplier === undefined;
  // A long text, such as a dong amount, starts smaller. The system shrinks it further where it still does not fit.
  const fittedStyle = props.adjustsFontSizeToFit &&
    typeof props.children === 'string' && {
      fontSize: Math.min(TYPOGRAPHY[variant].fontSize, FITTED_TEXT_EXTENT / props.children.length),
    };
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      numberOfLines={numberOfLines && needsMoreLines ? 2 * numberOfLines : numberOfLines}
      // React Native translates `aria-live` for a view, but not for a text.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      {...props}
      style={[TYPOGRAPHY[variant], fittedStyle, { color: colors[color] }, style]}
    />
  );
}
