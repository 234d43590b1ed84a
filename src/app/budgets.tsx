import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SERVER_PROFILE } from '../core/runtime/auth/server-profile';
import { BudgetPickerScreen } from '../features/budget-picker/budget-picker-screen';
import { useSetting } from '../hooks/runtime/use-setting';
import { useTranslator } from '../ui/use-translator';

export default function BudgetsRoute(): ReactElement {
  const t = useTranslator();
  const [serverProfile] = useSetting(SERVER_PROFILE);
  if (serverProfile === null) {
    return <Redirect href="/connect" />;
  }
  return (
    <>
      <Stack.Screen options={{ title: t('Choose a Budget') }} />
      <BudgetPickerScreen />
    </>
  );
}
