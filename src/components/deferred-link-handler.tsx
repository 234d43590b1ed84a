import * as Linking from 'expo-linking';
import { usePathname, useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';
import { getLinkPath } from '../core/encoding/get-link-path';
import { useRuntimeState } from '../hooks/use-runtime';

/** Keeps the last link that arrives while no budget is open, which the router drops, and opens it in the next budget. */
export function DeferredLinkHandler(): null {
  const router = useRouter();
  const hasOpenBudget = useRuntimeState((state) => state.session !== null);
  const isBudgetShown = usePathname() === '/budget' && hasOpenBudget;
  const pathRef = useRef(hasOpenBudget ? null : getLinkPath(Linking.getLinkingURL() ?? ''));

  useEffect(() => {
    if (!hasOpenBudget) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        pathRef.current = getLinkPath(url) ?? pathRef.current;
      });
      return () => subscription.remove();
    }
  }, [hasOpenBudget]);

  useEffect(() => {
    if (isBudgetShown && pathRef.current !== null) {
      router.navigate(pathRef.current, { withAnchor: true });
      pathRef.current = null;
    }
  }, [isBudgetShown, router]);
  return null;
}
