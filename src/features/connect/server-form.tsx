import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeError } from '../../core/foundation/errors/describe-error';
import { usesHttps, type ServerEndpoint } from '../../core/server/server-endpoint';
import { Button } from '../../ui/controls/button';
import { TextField } from '../../ui/controls/text-field';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { CertificatePrompt } from './certificate-prompt';
import { ClientCertificateRow } from './client-certificate-row';
import { ProxyHeadersRow } from './proxy-headers-row';
import { SignInOptions, type SignInOptionsProps } from './sign-in-options';
import { useServerSearch } from './use-server-search';

interface ServerFormProps extends Omit<SignInOptionsProps, 'server'> {
  defaultAddress: string;
}

/** Finds the server at an address, with the options that the address needs, and signs in there. */
export function ServerForm({ defaultAddress, ...signInProps }: ServerFormProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const search = useServerSearch(defaultAddress);
  return (
    <>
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
          <SignInOptions {...signInProps} server={search.server} />
        </>
      )}
      {search.certificate && <CertificatePrompt {...search.certificate} onTrust={search.trustCertificate} />}
      {!search.server && !search.certificate && (
        <Button label={t('Continue')} isLoading={search.isSearching} onPress={search.submitAddress} />
      )}
      <Section title={t('Connection Options')}>
        <ProxyHeadersRow
          headers={search.options.proxyHeaders ?? []}
          onChange={(proxyHeaders) => search.changeOptions({ proxyHeaders })}
        />
        <ClientCertificateRow
          certificate={search.options.clientCertificate}
          onReplace={(clientCertificate) => search.changeOptions({ clientCertificate })}
          onRemove={() => search.changeOptions({ clientCertificate: undefined })}
        />
        <ListRow
          title={t('Self-Signed Certificates')}
          icon={ICONS.help}
          onPress={() => router.navigate('/certificate-help')}
        />
        <ListRow title={t('Support & Diagnostics')} icon={ICONS.info} onPress={() => router.navigate('/support')} />
      </Section>
    </>
  );
}

/** Shows the URL that will receive the password, because the typed address may lack the scheme. */
function ConnectionStatus({ endpoint }: { endpoint: ServerEndpoint }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { serverUrl } = endpoint;
  const isEncrypted = usesHttps(endpoint);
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
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  statusText: { flex: 1 },
}));
