import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ConflictsScreen } from '../../features/conflicts/conflicts-screen';

export default function ConflictsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Conflicts' }} />
      <ConflictsScreen />
    </>
  );
}
