import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { describeError } from '../../core/foundation/errors/describe-error';
import { LOCAL_BUDGETS } from '../../core/runtime/local-budgets/local-budgets';
import { useRuntimeState } from '../../hooks/runtime/use-runtime';
import { useSetting } from '../../hooks/runtime/use-setting';
import { Button } from '../../ui/controls/button';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { TextField } from '../../ui/controls/text-field';
import { CertificatePrompt } from './certificate-prompt';
import { ConnectIntroduction } from './connect-introduction';
import { ConnectionStatus } from './connection-status';
import { ProxyHeadersRow } from './proxy-headers-row';
import { SignInOptions } from './sign-in-options';
import { useServerSearch } from './use-server-search';

export function ServerConnectScreen(): ReactElement {
  const router = useRouter();
  const hasOpenBudget = useRuntimeState((state) => state.session !== null);
  const [localBudgets] = useSetting(LOCAL_BUDGETS);
  const search = useServerSearch();

  return (
    <ScrollScreen>
      <ConnectIntroduction hasLocalBudgets={localBudgets.length > 0} />
      <TextField
        label="Server address"
        placeholder="budget.example.com"
        value={search.address}
        onChangeText={search.changeAddress}
        onSubmitEditing={() => search.submitAddress()}
        error={search.error && describeError(search.error)}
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
        <Button label="Continue" isLoading={search.isSearching} onPress={search.submitAddress} />
      )}
      <Section title="Connection Options">
        <ProxyHeadersRow headers={search.proxyHeaders} onChange={search.changeProxyHeaders} />
        <ListRow
          title="Self-Signed Certificates"
          icon={ICONS.help}
          onPress={() => router.navigate('/certificate-help')}
        />
        <ListRow title="Support & Diagnostics" icon={ICONS.info} onPress={() => router.navigate('/support')} />
      </Section>
      {localBudgets.length > 0 && (
        <Button
          variant="plain"
          label="Continue Offline"
          onPress={() => router.dismissTo(hasOpenBudget ? '/budget' : '/budgets')}
        />
      )}
    </ScrollScreen>
  );
}
