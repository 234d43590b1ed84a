import { getLinkingURL } from 'expo-linking';
import { usePathname, useRouter, type Href } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';
import { getLinkPath } from '../../core/foundation/links/get-link-path';
import { useRuntimeState } from '../../hooks/runtime/use-runtime';

/** Set by the mounted handler. The router passes a link to a plain function, which cannot read a React context. */
let linkListener: ((path: string) => boolean) | null = null;

/** Defers the route `path` if it requires a budget and none is open. Returns whether it was deferred. */
export function deferLink(path: string): boolean {
  return linkListener?.(path) ?? false;
}

/** Opens the last link that arrived without an open budget, once the user has chosen one. Mount it in the root layout. */
export function DeferredLinkHandler(): null {
  const router = useRouter();
  const hasOpenBudget = useRuntimeState((state) => state.session !== null);
  const isBudgetShown = usePathname() === '/budget' && hasOpenBudget;
  const rootRouteNames = useNavigationState(({ routes }) => routes[0]?.state?.routeNames);
  const pathRef = useRef<string>(null);

  const deferPath = useEffectEvent((path: string): boolean => {
    const [, routeName = ''] = path.split(/[/?#]/);
    const shouldDefer = !hasOpenBudget && !rootRouteNames?.includes(routeName);
    if (shouldDefer) {
      pathRef.current = path;
    }
    return shouldDefer;
  });

  useEffect(() => {
    const launchPath = getLinkPath(getLinkingURL() ?? '');
    if (launchPath !== null) {
      deferPath(launchPath);
    }
    linkListener = (path) => deferPath(path);
    return () => {
      linkListener = null;
    };
  }, []);

  useEffect(() => {
    if (isBudgetShown && pathRef.current !== null) {
      router.navigate(pathRef.current as Href, { withAnchor: true });
      pathRef.current = null;
    }
  }, [isBudgetShown, router]);
  return null;
}
