import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { IncomeScreen } from '../../../../features/reports/income-screen';

export default function IncomeRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Income & Spending' }} />
      <IncomeScreen />
    </>
  );
}
