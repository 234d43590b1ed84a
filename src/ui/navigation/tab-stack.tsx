import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LazyTab } from './lazy-tab';
import { STACK_OPTIONS } from './stack-options';

/** The layout of one tab. Its own provider measures the insets that the tab bar leaves on each platform. */
export function TabStack(): ReactElement {
  return (
    <SafeAreaProvider>
      <LazyTab>
        <Stack screenOptions={STACK_OPTIONS} />
      </LazyTab>
    </SafeAreaProvider>
  );
}
