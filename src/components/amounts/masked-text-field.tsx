import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useMaskedInput } from '../../hooks/input/use-masked-input';
import { Button } from '../../ui/controls/button';
import { TextField } from '../../ui/controls/text-field';
import { SPACING } from '../../ui/theme/theme';

type MaskedTextFieldProps = ComponentProps<typeof TextField> & { value: string; onChangeText: (text: string) => void };

/** A `TextField` for text that can hold amounts. With Hide Balances on, its numbers are masked until the user shows them. */
export function MaskedTextField({ value, onChangeText, ...fieldProps }: MaskedTextFieldProps): ReactElement {
  const { inputProps, isMasked, showNumbers } = useMaskedInput(value, onChangeText);
  return (
    <View style={{ gap: SPACING.sm }}>
      <TextField {...fieldProps} {...inputProps} />
      {isMasked && <Button variant="secondary" label="Show Numbers to Edit" onPress={showNumbers} />}
    </View>
  );
}
