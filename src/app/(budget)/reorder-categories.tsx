import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ReorderCategoriesScreen } from '../../features/budget/editing/reorder-categories-screen';
import { useTranslator } from '../../ui/use-translator';

export default function ReorderCategoriesRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Reorder') }} />
      <ReorderCategoriesScreen />
    </>
  );
}
