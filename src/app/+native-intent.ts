import { deferLink } from '../components/app-shell/deferred-link-handler';
import { getLinkPath } from '../core/foundation/links/get-link-path';

/**
 * Returns the route for the link `path`. It has no scheme, because the router would decode the query of a whole URL
 * before it splits it at "&" and "#". A link without a route, such as Android's OpenID callback, starts the app as usual
 * or leaves the running app where it is.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  const routePath = path.startsWith('/') ? path : getLinkPath(path);
  if (initial) {
    // The index route would render only to redirect here. Without an open budget, the router falls back to it.
    return routePath ?? '/budget';
  }
  return routePath === null || deferLink(routePath) ? null : routePath;
}
