import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StatementScreen } from '../../features/register/statement-screen';

export default function StatementRoute(): ReactElement {
  const { accountId, month } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={{ title: 'Statement' }} />
      <StatementScreen accountId={String(accountId)} month={String(month)} />
    </>
  );
}
