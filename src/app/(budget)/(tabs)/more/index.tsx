import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { MoreScreen } from '../../../../features/more/more-screen';

export default function MoreRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'More' }} />
      <MoreScreen />
    </>
  );
}
