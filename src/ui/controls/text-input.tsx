import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentProps,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { MIN_TOUCH_SIZE, TYPOGRAPHY } from '../theme/theme';
import { useTheme } from '../theme/use-theme';

export type TextInputProps = ComponentProps<typeof NativeTextInput> & { label: string };

/** False while the enclosing window cannot show the keyboard. `autoFocus` waits until it is true. */
export const CanShowKeyboardContext = createContext(true);

/** A themed input without a frame. `label` is its accessibility label. */
export function TextInput({ label, style, autoFocus = false, ref, ...props }: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const canShowKeyboard = use(CanShowKeyboardContext);
  const [isFocusDeferred] = useState(autoFocus && !canShowKeyboard);
  const inputRef = useRef<ComponentRef<typeof NativeTextInput>>(null);
  useImperativeHandle(ref, () => inputRef.current as ComponentRef<typeof NativeTextInput>);
  useEffect(() => {
    if (isFocusDeferred && canShowKeyboard) {
      inputRef.current?.focus();
    }
  }, [isFocusDeferred, canShowKeyboard]);

  return (
    <NativeTextInput
      ref={inputRef}
      aria-label={label}
      autoFocus={autoFocus && !isFocusDeferred}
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
