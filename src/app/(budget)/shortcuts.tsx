import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ShortcutsScreen } from '../../features/integrations/shortcuts-screen';
import { useTranslator } from '../../ui/use-translator';

export default function ShortcutsRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: Platform.OS === 'ios' ? t('Shortcuts') : t('Capture') }} />
      <ShortcutsScreen />
    </>
  );
}
