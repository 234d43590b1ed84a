import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { describeError } from '../../core/errors/describe-error';
import { createAnonymousConnection, SERVER_PROFILE, signInWithPassword } from '../../core/runtime/server-profile';
import { probeServer } from '../../core/server/account-requests';
import { normalizeServerUrl } from '../../core/server/normalize-server-url';
import { useRuntime } from '../../hooks/use-runtime';
import { useSetting } from '../../hooks/use-setting';
import { Button } from '../../ui/button';
import { createStyles } from '../../ui/create-styles';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { PasswordForm } from '../../components/password-form';

export function ServerConnectScreen(): ReactElement {
  const styles = useStyles();
  const runtime = useRuntime();
  const router = useRouter();
  const [serverProfile] = useSetting(SERVER_PROFILE);
  const [address, setAddress] = useState(serverProfile?.serverUrl ?? '');
  const probe = useMutation({
    mutationFn: async () => probeServer(createAnonymousConnection(runtime, normalizeServerUrl(address))),
  });
  const signIn = useMutation({
    mutationFn: ({ serverUrl, password }: { serverUrl: string; password: string }) =>
      signInWithPassword(runtime, serverUrl, password),
    onSuccess: () => router.replace('/budgets'),
  });

  function changeAddress(text: string): void {
    setAddress(text);
    probe.reset();
    signIn.reset();
  }

  return (
    <ScrollScreen>
      <View style={styles.introduction}>
        <Image source={require('../../../assets/splash-icon.png')} style={styles.logo} aria-hidden />
        <Text role="heading" variant="display">
          Connect to your server
        </Text>
        <Text color="textSecondary">Enter the address of your Actual server. This app talks to nothing else.</Text>
      </View>
      <TextField
        label="Server address"
        placeholder="https://budget.example.com"
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={() => probe.mutate()}
        error={probe.error && describeError(probe.error)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
      />
      {probe.isSuccess ? (
        <PasswordForm
          label="Password"
          submitLabel="Sign In"
          error={signIn.error}
          isSubmitting={signIn.isPending}
          onSubmit={(password) => signIn.mutate({ serverUrl: probe.data.serverUrl, password })}
        />
      ) : (
        <Button label="Continue" isLoading={probe.isPending} onPress={probe.mutate} />
      )}
    </ScrollScreen>
  );
}

const useStyles = createStyles(() => ({
  introduction: { gap: SPACING.sm },
  logo: { width: 64, height: 64, marginBottom: SPACING.sm },
}));
