import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SyncStatusScreen } from '../../features/sync-status/sync-status-screen';
import { useTranslator } from '../../ui/use-translator';
import { isLocalOnly } from '../../core/runtime/budget-origin';
import { LocalBudgetScreen } from '../../features/local-budget/local-budget-screen';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';

export default function ServerAndSyncRoute(): ReactElement {
  const t = useTranslator();
  const { localBudget } = useBudgetSession();
  return (
    <>
      <Stack.Screen options={{ title: t('Server & Sync') }} />
      {isLocalOnly(localBudget) ? <LocalBudgetScreen /> : <SyncStatusScreen />}
    </>
  );
}
