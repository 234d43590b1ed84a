import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Button } from '../../ui/controls/button';
import { TextField } from '../../ui/controls/text-field';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

type MaskedTextFieldProps = ComponentProps<typeof TextField> & { value: string; onChangeText: (text: string) => void };

/** A `TextField` for text that can contain amounts. Hide Balances masks its numbers until the user shows them. */
export function MaskedTextField({ value, onChangeText, ...fieldProps }: MaskedTextFieldProps): ReactElement {
  const t = useTranslator();
  const { inputProps, isMasked, showNumbers } = useMaskedInput(value, onChangeText);
  return (
    <View style={{ gap: SPACING.sm }}>
      <TextField {...fieldProps} {...inputProps} />
      {isMasked && <Button variant="secondary" label={t('Show Numbers to Edit')} onPress={showNumbers} />}
    </View>
  );
}

interface MaskedInput {
  /** The props of a text input. It is read-only while masked, so the mask is never saved. */
  inputProps: { value: string; readOnly: boolean; onChangeText: (text: string) => void };
  isMasked: boolean;
  showNumbers: () => void;
}

/** Applies Hide Balances to the `value` of a text field, until the user shows its numbers or types in it. */
export function useMaskedInput(value: string, onChangeText: (text: string) => void): MaskedInput {
  const { maskText } = useMoneyFormatter();
  const [isShown, setIsShown] = useState(false);
  const displayedValue = isShown ? value : maskText(value);
  const isMasked = displayedValue !== value;

  function changeText(text: string): void {
    if (!isMasked) {
      setIsShown(true);
      onChangeText(text);
    }
  }

  return {
    inputProps: { value: displayedValue, readOnly: isMasked, onChangeText: changeText },
    isMasked,
    showNumbers: () => setIsShown(true),
  };
}
