import { useState, type ComponentProps, type ReactElement } from 'react';
import { normalizeDigits } from '../../core/foundation/money/normalize-digits';
import { TextField } from '../../ui/controls/text-field';

interface PercentFieldProps extends Pick<ComponentProps<typeof TextField>, 'label' | 'placeholder' | 'error'> {
  initialPercent: number | undefined;
  /** Receives undefined while the field is empty, and NaN while its text is not a number. */
  onChange: (percent: number | undefined) => void;
}

export function PercentField({ initialPercent, onChange, ...fieldProps }: PercentFieldProps): ReactElement {
  const [text, setText] = useState(String(initialPercent ?? ''));

  function changeText(newText: string): void {
    setText(newText);
    onChange(newText.trim() === '' ? undefined : Number(normalizeDigits(newText).replace(',', '.')));
  }

  return <TextField {...fieldProps} inputMode="decimal" value={text} onChangeText={changeText} />;
}
