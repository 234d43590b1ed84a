import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ReportsScreen } from '../../../../features/reports/reports-screen';
import { useTranslator } from '../../../../ui/use-translator';

export default function ReportsRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Reports') }} />
      <ReportsScreen />
    </>
  );
}
