import type { NativeHost } from '../../native-host';

/** Defines expo-web-browser. Android has no native sign-in session, so there the library waits for a link. */
export function installWebBrowser(host: NativeHost): void {
  host.defineExpoModule(
    'ExpoWebBrowser',
    host.device.platform === 'ios'
      ? { openAuthSessionAsync: async () => ({ type: 'cancel' }) }
      : { openBrowserAsync: async () => ({ type: 'opened' }), dismissBrowser: undefined },
  );
}
