import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { NetWorthScreen } from '../../../../features/reports/net-worth-screen';

export default function NetWorthRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Net Worth' }} />
      <NetWorthScreen />
    </>
  );
}
