import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { isLocalOnly } from '../../core/runtime/budget-origin';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { ICONS } from '../../ui/elements/icons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { EndpointSection } from './endpoint-section';
import { useStoredEndpoints } from './use-stored-endpoints';

export function ServerAddressesScreen(): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const { localBudget } = useBudgetSession();
  const endpoints = useStoredEndpoints();
  const openSignIn = (): void => router.navigate('/connect');
  if (isLocalOnly(localBudget)) {
    return <EmptyState title={t('Only on this phone')} />;
  }
  if (endpoints === undefined) {
    return null;
  }
  if (endpoints.length === 0) {
    return <EmptyState title={t('Not signed in')} action={{ label: t('Sign In'), onPress: openSignIn }} />;
  }
  return (
    <ScrollScreen>
      {endpoints.map((endpoint) => (
        <EndpointSection key={endpoint.serverUrl} endpoint={endpoint} endpoints={endpoints} />
      ))}
      <Section
        footer={t(
          'With an address for home and one for away, the app uses the first that answers. It switches by itself only between HTTPS addresses.',
        )}
      >
        <ListRow
          title={t('Add Address')}
          titleColor="accent"
          icon={ICONS.add}
          onPress={() => router.navigate('/add-server-address')}
        />
      </Section>
      <Section>
        <ListRow title={t('Change Server or Sign-In')} icon={ICONS.server} onPress={openSignIn} />
      </Section>
    </ScrollScreen>
  );
}
