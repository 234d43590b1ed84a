import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { describeError } from '../../core/foundation/errors/describe-error';
import { LOCAL_BUDGETS } from '../../core/runtime/local-budgets/local-budgets';
import type { ServerEndpoint } from '../../core/server/server-endpoint';
import { useRuntimeState } from '../../hooks/runtime/use-runtime';
import { useSetting } from '../../hooks/runtime/use-setting';
import { Button } from '../../ui/controls/button';
import { TextField } from '../../ui/controls/text-field';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { CertificatePrompt } from './certificate-prompt';
import { ProxyHeadersRow } from './proxy-headers-row';
import { SignInOptions } from './sign-in-options';
import { useServerSearch } from './use-server-search';

export function ServerConnectScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const hasOpenBudget = useRuntimeState((state) => state.session !== null);
  const [localBudgets] = useSetting(LOCAL_BUDGETS);
  const search = useServerSearch();

  return (
    <ScrollScreen>
      <ConnectIntroduction hasLocalBudgets={localBudgets.length > 0} />
      <TextField
        label={t('Server address')}
        placeholder="budget.example.com"
        value={search.address}
        onChangeText={search.changeAddress}
        onSubmitEditing={() => search.submitAddress()}
        error={search.error && describeError(t, search.error)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
      />
      {search.server && (
        <>
          <ConnectionStatus endpoint={search.server.endpoint} />
          <SignInOptions server={search.server} />
        </>
      )}
      {search.certificate && <CertificatePrompt {...search.certificate} onTrust={search.trustCertificate} />}
      {!search.server && !search.certificate && (
        <Button label={t('Continue')} isLoading={search.isSearching} onPress={search.submitAddress} />
      )}
      <Section title={t('Connection Options')}>
        <ProxyHeadersRow headers={search.proxyHeaders} onChange={search.changeProxyHeaders} />
        <ListRow
          title={t('Self-Signed Certificates')}
          icon={ICONS.help}
          onPress={() => router.navigate('/certificate-help')}
        />
        <ListRow title={t('Support & Diagnostics')} icon={ICONS.info} onPress={() => router.navigate('/support')} />
      </Section>
      {localBudgets.length > 0 && (
        <Button
          variant="plain"
          label={t('Continue Offline')}
          onPress={() => router.dismissTo(hasOpenBudget ? '/budget' : '/budgets')}
        />
      )}
    </ScrollScreen>
  );
}

function ConnectIntroduction({ hasLocalBudgets }: { hasLocalBudgets: boolean }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <View style={styles.introduction}>
      {!hasLocalBudgets && (
        <Image source={require('../../../assets/splash-icon.png')} style={styles.logo} aria-hidden />
      )}
      <Text role="heading" variant="display">
        {t('Connect to your server')}
      </Text>
      <Text color="textSecondary">
        {hasLocalBudgets
          ? t('Sign in to keep syncing. Your budgets and unsent changes stay on this phone.')
          : t('Enter the address of your Actual server. This app talks to nothing else.')}
      </Text>
    </View>
  );
}

/** Shows the URL that will receive the password, because the typed address may lack the scheme. */
function ConnectionStatus({ endpoint: { serverUrl } }: { endpoint: ServerEndpoint }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isEncrypted = serverUrl.startsWith('https:');
  const color = isEncrypted ? 'positive' : 'warning';
  return (
    <View style={styles.status}>
      <Icon source={isEncrypted ? ICONS.lock : ICONS.unlocked} color={color} size={16} />
      <Text variant="caption" color={color} aria-live="polite" style={styles.statusText}>
        {isEncrypted
          ? t('Encrypted connection to {{serverUrl}}', { serverUrl })
          : t('Unencrypted connection to {{serverUrl}}', { serverUrl })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  introduction: { gap: SPACING.sm },
  logo: { width: 64, height: 64, marginBottom: SPACING.sm },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  statusText: { flex: 1 },
}));
