import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { addEndpoint } from '../../core/runtime/lifecycle/edit-endpoints';
import { Text } from '../../ui/elements/text';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { useTranslator } from '../../ui/use-translator';
import { ServerForm } from './server-form';

export function AddServerAddressScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  return (
    <ScrollScreen>
      <Text color="textSecondary">
        {t(
          'Enter another address of your server. You sign in there once, so the app can check that it’s the same server.',
        )}
      </Text>
      <ServerForm
        defaultAddress=""
        submitLogin={addEndpoint}
        onSignedIn={() => router.dismissTo('/server-addresses')}
      />
    </ScrollScreen>
  );
}
