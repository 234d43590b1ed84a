import { useState } from 'react';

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

/** The state of `NewPasswordFields`. */
export function useNewPassword(minLength = 1): NewPassword {
  const [password, setPassword] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const isTooShort = password.length < minLength;
  const isMismatched = !isTooShort && confirmation !== password;
  const lengthError = password === '' ? 'Enter a password.' : `Use at least ${minLength} characters.`;
  return {
    password,
    confirmation,
    passwordError: areErrorsShown && isTooShort ? lengthError : null,
    confirmationError: areErrorsShown && isMismatched ? 'The passwords don’t match.' : null,
    hasInput: password !== '' || confirmation !== '',
    setPassword,
    setConfirmation,
    validateInput() {
      setAreErrorsShown(true);
      return !isTooShort && !isMismatched;
    },
  };
}
