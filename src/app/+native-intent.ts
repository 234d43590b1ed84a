import { APP_RETURN_ORIGIN } from '../core/server/log-in-with-openid';

/**
 * Android delivers the OpenID callback as a link. It belongs to the sign-in that is waiting for it, and is no route.
 * When the link launches the app, that sign-in and its nonce are gone, so the app starts as usual.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.startsWith(APP_RETURN_ORIGIN)) {
    return path;
  }
  return initial ? '/' : null;
}
