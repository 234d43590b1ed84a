import { useState } from 'react';
import { useMoneyFormatter } from '../data/use-money-formatter';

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
