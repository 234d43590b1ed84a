import type { ComponentType, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

type RouteContext = ReturnType<typeof require.context>;

const ROOT_LAYOUT_KEY = './_layout.tsx';

/**
 * Returns `routes` with a provider of the browser's safe area insets around the root layout. On a phone expo-router
 * supplies that provider, and in a browser it reports zero insets.
 */
export function addSafeArea(routes: RouteContext): RouteContext {
  const layoutModule = routes<{ default: ComponentType }>(ROOT_LAYOUT_KEY);
  const RootLayout = layoutModule.default;

  function SafeAreaLayout(): ReactElement {
    return (
      <SafeAreaProvider>
        <RootLayout />
      </SafeAreaProvider>
    );
  }

  // A sheet's own provider measures while the sheet is still below the window, and again only after a resize.
  window.addEventListener('animationend', () => window.dispatchEvent(new Event('resize')));

  const safeAreaModule = { ...layoutModule, default: SafeAreaLayout };
  const loadRoute = (key: string): unknown => (key === ROOT_LAYOUT_KEY ? safeAreaModule : routes(key));
  return Object.assign(loadRoute, routes);
}
