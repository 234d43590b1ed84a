import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { HistoryScreen } from '../../features/history/history-screen';

export default function HistoryRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'History' }} />
      <HistoryScreen />
    </>
  );
}
