import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { UploadBudgetScreen } from '../../features/local-budget/upload-budget-screen';
import { useTranslator } from '../../ui/use-translator';

export default function UploadBudgetRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Upload Budget') }} />
      <UploadBudgetScreen />
    </>
  );
}
