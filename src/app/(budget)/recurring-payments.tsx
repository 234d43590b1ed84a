import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RecurringPaymentsScreen } from '../../features/schedules/recurring-payments-screen';
import { useTranslator } from '../../ui/use-translator';

export default function RecurringPaymentsRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Recurring Payments') }} />
      <RecurringPaymentsScreen />
    </>
  );
}
