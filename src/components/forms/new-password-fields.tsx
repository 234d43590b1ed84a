import { useState, type ReactElement } from 'react';
import { TextField } from '../../ui/controls/text-field';
import { useTranslator } from '../../ui/use-translator';

interface NewPasswordFieldsProps {
  label: string;
  newPassword: NewPassword;
  onSubmit: () => void;
}

const PASSWORD_INPUT_PROPS = { secureTextEntry: true, autoCapitalize: 'none', autoComplete: 'new-password' } as const;

/** A password field and its confirmation field, because a mistyped encryption password cannot be recovered. */
export function NewPasswordFields({ label, newPassword, onSubmit }: NewPasswordFieldsProps): ReactElement {
  const t = useTranslator();
  return (
    <>
      <TextField
        {...PASSWORD_INPUT_PROPS}
        label={label}
        value={newPassword.password}
        onChangeText={newPassword.setPassword}
        error={newPassword.passwordError}
      />
      <TextField
        {...PASSWORD_INPUT_PROPS}
        label={t('Repeat password')}
        value={newPassword.confirmation}
        onChangeText={newPassword.setConfirmation}
        onSubmitEditing={onSubmit}
        error={newPassword.confirmationError}
        returnKeyType="done"
      />
    </>
  );
}

export interface NewPassword {
  password: string;
  confirmation: string;
  passwordError: string | null;
  confirmationError: string | null;
  hasInput: boolean;
  setPassword: (password: string) => void;
  setConfirmation: (confirmation: string) => void;
  /** Returns whether the input is valid. Errors are shown from the first call on. */
  validateInput: () => boolean;
}

/** Returns the state of `NewPasswordFields`, for a password of at least `minLength` characters. */
export function useNewPassword(minLength = 1): NewPassword {
  const t = useTranslator();
  const [password, setPassword] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const isTooShort = password.length < minLength;
  const isMismatched = !isTooShort && confirmation !== password;
  const lengthError =
    password === ''
      ? t('Enter a password.')
      : t('Use at least {{count}} characters.', {
          count: minLength,
          defaultValue_one: 'Use at least {{count}} character.',
        });
  return {
    password,
    confirmation,
    passwordError: areErrorsShown && isTooShort ? lengthError : null,
    confirmationError: areErrorsShown && isMismatched ? t('The passwords don’t match.') : null,
    hasInput: password !== '' || confirmation !== '',
    setPassword,
    setConfirmation,
    validateInput() {
      setAreErrorsShown(true);
      return !isTooShort && !isMismatched;
    },
  };
}
