import type { ReactElement } from 'react';
import { useTranslator } from '../../ui/use-translator';
import { MaskedTextField } from '../amounts/masked-text-field';

const FIELD_STYLE = { minHeight: 120, textAlignVertical: 'top' } as const;

interface FormulaFieldProps {
  formula: string;
  onChange: (formula: string) => void;
}

export function FormulaField({ formula, onChange }: FormulaFieldProps): ReactElement {
  const t = useTranslator();
  return (
    <MaskedTextField
      label={t('Formula')}
      value={formula}
      // The iOS keyboard types curly quotes, which do not delimit text in a formula.
      onChangeText={(text) => onChange(text.replace(/[“”]/g, '"'))}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      multiline
      style={FIELD_STYLE}
    />
  );
}
