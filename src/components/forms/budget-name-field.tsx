import type { ReactElement } from 'react';
import { toAppError, type ErrorCode } from '../../core/foundation/errors/app-error';
import { describeError } from '../../core/foundation/errors/describe-error';
import { TextField } from '../../ui/controls/text-field';
import { useTranslator } from '../../ui/use-translator';

interface BudgetNameFieldProps {
  label: string;
  name: string;
  onChange: (name: string) => void;
  /** The failure of the form's submission. The field shows it if it concerns the name. */
  submitError: Error | null;
}

const NAME_ERROR_CODES: ErrorCode[] = ['emptyName', 'duplicateName', 'textTooLong'];

export function isNameError(error: Error | null): boolean {
  return error !== null && NAME_ERROR_CODES.includes(toAppError(error).code);
}

export function BudgetNameField({ label, name, onChange, submitError }: BudgetNameFieldProps): ReactElement {
  const t = useTranslator();
  return (
    <TextField
      label={label}
      value={name}
      onChangeText={onChange}
      error={isNameError(submitError) ? describeError(t, submitError) : null}
      autoCapitalize="words"
      returnKeyType="done"
    />
  );
}
