import { useRouter, type Href } from 'expo-router';
import { createContext, use } from 'react';

interface SidebarState {
  /** The path of the screen beside the sidebar. Null while nothing is selected. */
  detailPath: string | null;
}

/** Null outside a sidebar. */
export const SidebarContext = createContext<SidebarState | null>(null);

/** Returns the props of a row that opens `path`. In a sidebar it replaces the detail, so the stack does not grow. */
export function useDetailLink(path: Extract<Href, string>): { isSelected: boolean; onPress: () => void } {
  const router = useRouter();
  const detailPath = use(SidebarContext)?.detailPath ?? null;
  return {
    isSelected: path === detailPath,
    onPress() {
      if (detailPath === null) {
        router.navigate(path);
      } else if (path !== detailPath) {
        router.replace(path);
      }
    },
  };
}
