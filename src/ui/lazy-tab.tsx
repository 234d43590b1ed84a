import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

/** Mounts a tab's content when the tab is first selected. `NativeTabs` renders the layout of every tab at launch. */
export function LazyTab({ children }: { children: ReactNode }): ReactNode {
  const { name } = useRoute();
  // The selected tab is visible without the focus when a link opens a sheet above it.
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  const [isMounted, setIsMounted] = useState(isSelected);
  if (isSelected && !isMounted) {
    setIsMounted(true);
  }
  return isMounted ? children : null;
}
