import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ReorderCategoriesScreen } from '../../features/budget/editing/reorder-categories-screen';

export default function ReorderCategoriesRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Reorder' }} />
      <ReorderCategoriesScreen />
    </>
  );
}
