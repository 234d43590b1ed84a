import type { ComponentProps, ReactElement } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { MIN_TOUCH_SIZE, TYPOGRAPHY } from './theme';
import { useTheme } from './use-theme';

export type TextInputProps = ComponentProps<typeof NativeTextInput> & { label: string };

/** A themed input without a frame. `label` is its accessibility label. */
export function TextInput({ label, style, ...props }: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        { minHeight: MIN_TOUCH_SIZE, minWidth: 0, fontSize: TYPOGRAPHY.body.fontSize, color: colors.text },
        style,
      ]}
    />
  );
}
