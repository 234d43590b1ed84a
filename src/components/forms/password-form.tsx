import { useEffect, useState, type ReactElement } from 'react';
import { describeError } from '../../core/foundation/errors/describe-error';
import { useServices } from '../../hooks/runtime/use-services';
import { Button } from '../../ui/controls/button';
import { TextField } from '../../ui/controls/text-field';
import { useTranslator } from '../../ui/use-translator';

interface PasswordFormProps {
  label: string;
  placeholder?: string;
  autoComplete?: 'current-password' | 'off';
  submitLabel: string;
  error: Error | null;
  isSubmitting: boolean;
  onSubmit: (password: string) => void;
}

export function PasswordForm({
  label,
  placeholder,
  autoComplete = 'current-password',
  submitLabel,
  error,
  isSubmitting,
  onSubmit,
}: PasswordFormProps): ReactElement {
  const t = useTranslator();
  const { haptics } = useServices();
  const [password, setPassword] = useState('');
  useEffect(() => {
    if (error !== null) {
      haptics.playFeedback('error');
    }
  }, [error, haptics]);

  function submitPassword(): void {
    if (password !== '' && !isSubmitting) {
      onSubmit(password);
    }
  }

  return (
    <>
      <TextField
        label={label}
        placeholder={placeholder}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        error={error && describeError(t, error)}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoComplete={autoComplete}
        returnKeyType="go"
      />
      <Button label={submitLabel} isDisabled={password === ''} isLoading={isSubmitting} onPress={submitPassword} />
    </>
  );
}
