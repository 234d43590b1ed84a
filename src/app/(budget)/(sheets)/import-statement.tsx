import { Stack, useRoute } from 'expo-router';
import type { ReactElement } from 'react';
import { ImportStatementScreen } from '../../../features/statement-import/import-statement-screen';
import { useTranslator } from '../../../ui/use-translator';

export default function ImportStatementRoute(): ReactElement {
  const t = useTranslator();
  // `useLocalSearchParams` would decode the percent escapes inside `uri`.
  const { uri, accountId }: Record<string, unknown> = { ...useRoute().params };
  return (
    <>
      <Stack.Screen options={{ title: t('Import File') }} />
      <ImportStatementScreen uri={uri?.toString()} accountId={accountId?.toString()} />
    </>
  );
}
