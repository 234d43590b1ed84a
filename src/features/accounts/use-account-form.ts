import { useState } from 'react';
import { validateAccountName, type AccountPatch } from '../../core/domain/accounts/update-account';
import { describeErrorCode } from '../../core/foundation/errors/describe-error';
import { createSuccess } from '../../core/foundation/errors/result';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useTranslator } from '../../ui/use-translator';

type AccountValues = AccountPatch & Required<Pick<AccountPatch, 'name' | 'kind' | 'groupId' | 'notes'>>;

export interface AccountFormState {
  values: AccountValues;
  /** Only the fields that the user changed, so that a save keeps another device's edits of the other fields. */
  patch: AccountPatch;
  hasEdits: boolean;
  nameError: string | null;
  updateValues: (values: AccountPatch) => void;
  /** Returns whether the name is valid, and otherwise sets `nameError`. */
  validateName: () => boolean;
}

/** Returns the state of an account form. For a new account, `accountId` is undefined and `savedValues` are defaults. */
export function useAccountForm(savedValues: AccountValues, accountId?: string): AccountFormState {
  const t = useTranslator();
  const { database } = useBudgetSession().budget;
  const [enteredValues, setEnteredValues] = useState<AccountPatch>({});
  const [nameError, setNameError] = useState<string | null>(null);
  const values = { ...savedValues, ...enteredValues };
  const editedFields = Object.entries(enteredValues).filter(
    ([field, value]) => value !== savedValues[field as keyof AccountPatch],
  );
  return {
    values,
    patch: Object.fromEntries(editedFields),
    hasEdits: editedFields.length > 0,
    nameError,
    updateValues: (newValues) => {
      setEnteredValues((currentValues) => ({ ...currentValues, ...newValues }));
      setNameError(null);
    },
    validateName: () => {
      const isUnchanged = accountId !== undefined && values.name === savedValues.name;
      const result = isUnchanged ? createSuccess() : validateAccountName(database, values.name, accountId);
      setNameError(result.isOk ? null : describeErrorCode(t, result.rejection));
      return result.isOk;
    },
  };
}
