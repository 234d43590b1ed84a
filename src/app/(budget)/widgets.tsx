import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { WidgetsScreen } from '../../features/integrations/widgets-screen';
import { useTranslator } from '../../ui/use-translator';

export default function WidgetsRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Widgets') }} />
      <WidgetsScreen />
    </>
  );
}
