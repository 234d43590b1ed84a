import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StatementScreen } from '../../features/register/statement-screen';
import { useTranslator } from '../../ui/use-translator';

export default function StatementRoute(): ReactElement {
  const t = useTranslator();
  const { accountId, month } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={{ title: t('Statement') }} />
      <StatementScreen accountId={String(accountId)} month={String(month)} />
    </>
  );
}
