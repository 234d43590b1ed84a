import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RepairBudgetScreen } from '../features/sync-status/repair-budget-screen';

export default function RepairBudgetRoute(): ReactElement {
  const { directory } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={{ title: 'Check & Repair' }} />
      <RepairBudgetScreen directory={typeof directory === 'string' ? directory : undefined} />
    </>
  );
}
