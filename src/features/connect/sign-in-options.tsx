import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PasswordForm } from '../../components/forms/password-form';
import { toAppError } from '../../core/foundation/errors/app-error';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { Login, signIn } from '../../core/runtime/auth/server-profile';
import { recordError } from '../../core/runtime/logging/error-log';
import type { FoundServer } from '../../core/server/find-server';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { FirstPasswordForm } from './first-password-form';

type SignInForm = 'openId' | 'firstOpenId' | 'password' | 'firstPassword' | 'apiKey' | 'header';

const API_KEY_PLACEHOLDER = 'actual_…';

export interface SignInOptionsProps {
  server: FoundServer;
  submitLogin: typeof signIn;
  onSignedIn: () => void;
}

export function SignInOptions({ server, submitLogin, onSignedIn }: SignInOptionsProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const defaultForm = server.offersOpenId ? 'openId' : 'password';
  const [form, setForm] = useState<SignInForm>(server.needsFirstPassword ? 'firstPassword' : defaultForm);
  const { mutate, reset, error, isPending } = useExclusiveMutation({
    mutationFn: (login: Login) => submitLogin(runtime, server.endpoint, login),
    onSuccess() {
      void queryClient.invalidateQueries();
      void runtime.state.getState().session?.syncScheduler.syncNow();
      onSignedIn();
    },
    onError(signInError) {
      recordError(runtime, 'Sign-in', signInError);
      // A server before 27.1 that enforces OpenID does not reveal that it has a password.
      if (form === 'openId' && toAppError(signInError).code === 'invalidPassword') {
        setForm('firstOpenId');
      }
      if (toAppError(signInError).code === 'serverAlreadyBootstrapped') {
        setForm('password');
      }
    },
  });
  const formState = { error, isSubmitting: isPending };

  function showForm(newForm: SignInForm): void {
    reset();
    setForm(newForm);
  }

  function startOpenId(): void {
    if (server.openIdNeedsPassword) {
      showForm('firstOpenId');
    } else {
      setForm('openId');
      mutate({ method: 'openId' });
    }
  }

  function startHeaderLogin(): void {
    setForm('header');
    mutate({ method: 'header' });
  }

  if (form === 'firstPassword') {
    return (
      <View style={styles.options}>
        <FirstPasswordForm {...formState} onSubmit={(password) => mutate({ method: 'firstPassword', password })} />
      </View>
    );
  }
  return (
    <View style={styles.options}>
      {server.offersOpenId && form !== 'firstOpenId' && (
        <Button
          label={t('Sign In with OpenID')}
          variant={form === 'openId' ? 'primary' : 'secondary'}
          isDisabled={isPending}
          isLoading={isPending && form === 'openId'}
          onPress={startOpenId}
        />
      )}
      {form === 'header' && (
        <Button label={t('Sign In with Header Login')} isLoading={isPending} onPress={startHeaderLogin} />
      )}
      {(form === 'openId' || form === 'header') && error && <ErrorText message={describeError(t, error)} />}
      {form === 'firstOpenId' && (
        <>
          <Text variant="secondary" color="textSecondary">
            {t('You’re the first to use OpenID here, so you’ll become the server’s owner. Confirm with its password.')}
          </Text>
          <PasswordForm
            {...formState}
            label={t('Server password')}
            submitLabel={t('Continue with OpenID')}
            onSubmit={(password) => mutate({ method: 'openId', password })}
          />
        </>
      )}
      {form === 'password' && (
        <PasswordForm
          {...formState}
          label={t('Password')}
          submitLabel={t('Sign In')}
          onSubmit={(password) => mutate({ method: 'password', password })}
        />
      )}
      {form === 'apiKey' && (
        <PasswordForm
          {...formState}
          label={t('API key')}
          placeholder={API_KEY_PLACEHOLDER}
          autoComplete="off"
          submitLabel={t('Sign In')}
          onSubmit={(apiKey) => mutate({ method: 'apiKey', apiKey })}
        />
      )}
      <View style={styles.alternatives}>
        {server.offersPassword && form !== 'password' && (
          <Button
            variant="plain"
            label={t('Use Password')}
            isDisabled={isPending}
            onPress={() => showForm('password')}
          />
        )}
        {form !== 'apiKey' && (
          <Button variant="plain" label={t('Use API Key')} isDisabled={isPending} onPress={() => showForm('apiKey')} />
        )}
        {server.offersPassword && form !== 'header' && (
          <Button variant="plain" label={t('Use Header Login')} isDisabled={isPending} onPress={startHeaderLogin} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  options: { gap: SPACING.lg },
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginVertical: -SPACING.sm },
}));
