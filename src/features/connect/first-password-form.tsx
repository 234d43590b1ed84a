import type { ReactElement } from 'react';
import { NewPasswordFields, useNewPassword } from '../../components/forms/new-password-fields';
import { describeError } from '../../core/foundation/errors/describe-error';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { Text } from '../../ui/elements/text';
import { useTranslator } from '../../ui/use-translator';

interface FirstPasswordFormProps {
  error: Error | null;
  isSubmitting: boolean;
  onSubmit: (password: string) => void;
}

/** The server accepts any password, although it guards every budget there. */
const MIN_PASSWORD_LENGTH = 8;

export function FirstPasswordForm({ error, isSubmitting, onSubmit }: FirstPasswordFormProps): ReactElement {
  const t = useTranslator();
  const newPassword = useNewPassword(MIN_PASSWORD_LENGTH);

  function submitPassword(): void {
    if (newPassword.validateInput()) {
      onSubmit(newPassword.password);
    }
  }

  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {t('This server is new. Choose the password that you and your household will sign in with.')}
      </Text>
      <NewPasswordFields label={t('New server password')} newPassword={newPassword} onSubmit={submitPassword} />
      {error && <ErrorText message={describeError(t, error)} />}
      <Button label={t('Set Password')} isLoading={isSubmitting} onPress={submitPassword} />
    </>
  );
}
