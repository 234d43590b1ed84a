import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ShortcutsScreen } from '../../features/integrations/shortcuts-screen';

export default function ShortcutsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: Platform.OS === 'ios' ? 'Shortcuts' : 'Capture' }} />
      <ShortcutsScreen />
    </>
  );
}
