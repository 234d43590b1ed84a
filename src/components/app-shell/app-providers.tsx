import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import type { Runtime } from '../../core/runtime/runtime';
import { APPEARANCE } from '../../core/storage/settings/appearance';
import { RuntimeContext } from '../../hooks/runtime/use-runtime';
import { ServicesContext, useServices, type Services } from '../../hooks/runtime/use-services';
import { useSetting } from '../../hooks/runtime/use-setting';
import { FontScaleContext } from '../../ui/theme/use-is-large-text';
import { ColorSchemeContext } from '../../ui/theme/use-theme';
import { TranslatorContext } from '../../ui/use-translator';

interface AppProvidersProps {
  services: Services;
  runtime: Runtime;
  children: ReactNode;
}

// A server on the local network works without internet access, and a failed login must never be retried.
// Unused results are dropped at once, so that no password or closed budget's data stays in the cache.
const REQUEST_DEFAULTS = { networkMode: 'always', retry: false, gcTime: 0 } as const;
// A mutation that outlives its screen is polled every `gcTime` milliseconds until it ends, so 0 would be a busy loop.
const MUTATION_DEFAULTS = { ...REQUEST_DEFAULTS, gcTime: 1000 };

export function AppProviders({ services, runtime, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: REQUEST_DEFAULTS, mutations: MUTATION_DEFAULTS } }),
  );
  const translator = useStore(runtime.state, (state) => state.translator);
  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <TranslatorContext value={translator}>
          <QueryClientProvider client={queryClient}>
            <AppearanceProvider>
              <GestureHandlerRootView>
                <KeyboardProvider>{children}</KeyboardProvider>
              </GestureHandlerRootView>
            </AppearanceProvider>
          </QueryClientProvider>
        </TranslatorContext>
      </RuntimeContext>
    </ServicesContext>
  );
}

/** Applies the Appearance setting to the app's own views and to native controls, and provides the text size. */
function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { setNativeAppearance } = useServices();
  const [appearance] = useSetting(APPEARANCE);
  const { fontScale } = useWindowDimensions();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useLayoutEffect(() => {
    setNativeAppearance(appearance);
  }, [setNativeAppearance, appearance]);
  return (
    <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ColorSchemeContext>
  );
}
