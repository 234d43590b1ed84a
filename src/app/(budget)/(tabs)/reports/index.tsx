import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ReportsScreen } from '../../../../features/reports/reports-screen';

export default function ReportsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Reports' }} />
      <ReportsScreen />
    </>
  );
}
