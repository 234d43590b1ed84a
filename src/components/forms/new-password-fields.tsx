import type { ReactElement } from 'react';
import type { NewPassword } from '../../hooks/input/use-new-password';
import { TextField } from '../../ui/controls/text-field';

interface NewPasswordFieldsProps {
  label: string;
  newPassword: NewPassword;
  onSubmit: () => void;
}

const PASSWORD_INPUT_PROPS = { secureTextEntry: true, autoCapitalize: 'none', autoComplete: 'new-password' } as const;

/** Asks twice, because a mistyped encryption password cannot be recovered. */
export function NewPasswordFields({ label, newPassword, onSubmit }: NewPasswordFieldsProps): ReactElement {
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
        label="Repeat password"
        value={newPassword.confirmation}
        onChangeText={newPassword.setConfirmation}
        onSubmitEditing={onSubmit}
        error={newPassword.confirmationError}
        returnKeyType="done"
      />
    </>
  );
}
