import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { RETURN_PATH_PREFIX } from '../../src/core/server/log-in-with-openid';

/** In the preview, the OpenID callback loads this bundle in a popup. Returns true after passing it to the opener. */
export function completeOpenIdPopup(): boolean {
  return (
    Platform.OS === 'web' &&
    location.pathname.startsWith(RETURN_PATH_PREFIX) &&
    // The library expects the bare return URL. logInWithOpenId checks the callback instead.
    maybeCompleteAuthSession({ skipRedirectCheck: true }).type === 'success'
  );
}
