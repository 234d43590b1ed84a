import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { PendingImportsScreen } from '../../features/imports/pending-imports-screen';

export default function PendingImportsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Pending Imports' }} />
      <PendingImportsScreen />
    </>
  );
}
