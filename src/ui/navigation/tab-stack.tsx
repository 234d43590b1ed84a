import { Stack, useNavigation, useRoute } from 'expo-router';
import { CommonActions, useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { STACK_LISTENERS, STACK_OPTIONS } from './stack-options';

/** The layout of one tab. Its own provider measures the insets that the tab bar leaves on each platform. */
export function TabStack(): ReactElement {
  return (
    <SafeAreaProvider>
      <LazyTab>
        <Stack screenOptions={STACK_OPTIONS} screenListeners={STACK_LISTENERS} />
      </LazyTab>
    </SafeAreaProvider>
  );
}

/** Mounts a tab's content when the tab is first selected. `NativeTabs` renders the layout of every tab at launch. */
export function LazyTab({ children }: { children: ReactNode }): ReactNode {
  const { name } = useRoute();
  // The selected tab is visible without the focus when a link opens a sheet above it.
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  const [isMounted, setIsMounted] = useState(isSelected);
  if (isSelected && !isMounted) {
    setIsMounted(true);
  }
  useIndexAnchor(name);
  return isMounted ? children : null;
}

/**
 * Keeps the index route at the bottom of the stack of the tab `tabName`. When a link opens a screen in a tab that is not
 * mounted, the router ignores the layout's anchor, and that screen would have no way back.
 */
function useIndexAnchor(tabName: string): void {
  const navigation = useNavigation();
  const stack = useNavigationState(({ routes }) => routes.find(({ name }) => name === tabName)?.state);
  useEffect(() => {
    if (stack?.stale === false && stack.routes[0]?.name !== 'index') {
      const routes = [{ name: 'index' }, ...stack.routes];
      navigation.dispatch({ ...CommonActions.reset({ ...stack, routes, index: stack.index + 1 }), target: stack.key });
    }
  }, [navigation, stack]);
}
