import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/feedback/empty-state';

export function MissingAccount(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Account', headerRight: undefined }} />
      <EmptyState title="Account not found" message="It may have been deleted on another device." />
    </>
  );
}
