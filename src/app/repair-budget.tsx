import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RepairBudgetScreen } from '../features/sync-status/repair-budget-screen';
import { useTranslator } from '../ui/use-translator';

export default function RepairBudgetRoute(): ReactElement {
  const t = useTranslator();
  const { directory } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={{ title: t('Check & Repair') }} />
      <RepairBudgetScreen directory={typeof directory === 'string' ? directory : undefined} />
    </>
  );
}
