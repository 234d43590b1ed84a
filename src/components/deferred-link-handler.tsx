import { getLinkingURL } from 'expo-linking';
import { usePathname, useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';
import { getLinkPath } from '../core/encoding/get-link-path';
import { useRuntimeState } from '../hooks/use-runtime';

const ROUTES_WITHOUT_BUDGET = /^\/(budgets|certificate-help|connect|restore-backup|support)\b/;

/** Set while no budget is open. The router passes a link to a plain function, which cannot read a React context. */
let storePath: ((path: string) => void) | null = null;

/** Keeps the route `path` for later if it needs a budget and none is open. Returns whether it did. */
export function deferLink(path: string): boolean {
  if (storePath === null || ROUTES_WITHOUT_BUDGET.test(path)) {
    return false;
  }
  storePath(path);
  return true;
}

/** Opens the last link that arrived without an open budget, once the user has signed in and chosen one. */
export function DeferredLinkHandler(): null {
  const router = useRouter();
  const hasOpenBudget = useRuntimeState((state) => state.session !== null);
  const isBudgetShown = usePathname() === '/budget' && hasOpenBudget;
  const pathRef = useRef(hasOpenBudget ? null : findLaunchPath());

  useEffect(() => {
    if (!hasOpenBudget) {
      storePath = (path) => {
        pathRef.current = path;
      };
      return () => {
        storePath = null;
      };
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

/** Returns the route of the link that launched the app, if it needs a budget. */
function findLaunchPath(): string | null {
  const path = getLinkPath(getLinkingURL() ?? '');
  return path === null || ROUTES_WITHOUT_BUDGET.test(path) ? null : path;
}
