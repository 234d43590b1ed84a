import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { SERVER_PROFILE, signIn } from '../../core/runtime/auth/server-profile';
import { isFromServer, isLocalOnly } from '../../core/runtime/budget-origin';
import { LOCAL_BUDGETS } from '../../core/runtime/local-budgets/local-budgets';
import { useRuntime, useRuntimeState } from '../../hooks/runtime/use-runtime';
import { useSetting } from '../../hooks/runtime/use-setting';
import { Button } from '../../ui/controls/button';
import { Text } from '../../ui/elements/text';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { ServerForm } from './server-form';
import { useDefaultAddress } from './use-default-address';

/** `endpointIndex` selects the stored address to sign in at. */
export function ServerConnectScreen({ endpointIndex }: { endpointIndex?: number }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const runtime = useRuntime();
  const hasOpenBudget = useRuntimeState((state) => state.session !== null);
  const [localBudgets] = useSetting(LOCAL_BUDGETS);
  const hasServerBudgets = !localBudgets.every(isLocalOnly);
  const defaultAddress = useDefaultAddress(endpointIndex);

  function leaveAfterSignIn(): void {
    const { session } = runtime.state.getState();
    const serverId = runtime.settings.getValue(SERVER_PROFILE)?.serverId;
    if (session !== null && isLocalOnly(session.localBudget) && router.canGoBack()) {
      return router.back();
    }
    if (session === null && router.canDismiss()) {
      // The list replaces the welcome screen.
      router.dismissAll();
    }
    router.dismissTo(session !== null && isFromServer(session.localBudget, serverId) ? '/budget' : '/budgets');
  }

  return (
    <ScrollScreen>
      <ConnectIntroduction hasServerBudgets={hasServerBudgets} />
      <ServerForm defaultAddress={defaultAddress} submitLogin={signIn} onSignedIn={leaveAfterSignIn} />
      {hasServerBudgets && (
        <Button
          variant="plain"
          label={t('Continue Offline')}
          onPress={() => router.dismissTo(hasOpenBudget ? '/budget' : '/budgets')}
        />
      )}
    </ScrollScreen>
  );
}

function ConnectIntroduction({ hasServerBudgets }: { hasServerBudgets: boolean }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <View style={styles.introduction}>
      {!hasServerBudgets && (
        <Image source={require('../../../assets/splash-icon.png')} style={styles.logo} aria-hidden />
      )}
      <Text role="heading" variant="display">
        {t('Connect to your server')}
      </Text>
      <Text color="textSecondary">
        {hasServerBudgets
          ? t('Sign in to keep syncing. Your budgets and unsent changes stay on this phone.')
          : t('Enter the address of your Actual server. This app talks to nothing else.')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  introduction: { gap: SPACING.sm },
  logo: { width: 64, height: 64, marginBottom: SPACING.sm },
}));
