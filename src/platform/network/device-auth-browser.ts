import { openAuthSessionAsync } from 'expo-web-browser';
import { APP_RETURN_ORIGIN, type AuthBrowser } from '../../core/server/log-in-with-openid';

/** iOS hands the callback to the session that started it. Android needs the intent filter in app.config.ts. */
export const deviceAuthBrowser: AuthBrowser = {
  returnOrigin: APP_RETURN_ORIGIN,
  async openAuthSession(authorizationUrl, returnUrl) {
    const result = await openAuthSessionAsync(authorizationUrl, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
};
