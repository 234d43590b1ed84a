import { createAsyncNoOps, type NativeHost } from '../../native-host';

/** Defines React Native's `Linking` and expo-linking, which receive the same links. */
export function installLinking(host: NativeHost): void {
  const initialUrl = host.launchOptions.url ?? null;
  const members = { getInitialURL: async () => initialUrl, ...createAsyncNoOps('openURL', 'openSettings') };
  host.defineTurboModule('LinkingManager', members, 'ios');
  host.defineTurboModule('IntentAndroid', { ...members, ...createAsyncNoOps('sendIntent') }, 'android');
  host.defineExpoModule('ExpoLinking', { getLinkingURL: () => host.lastUrl });
}

export function sendLink(host: NativeHost, url: string): void {
  host.lastUrl = url;
  host.emitDeviceEvent('url', { url });
  host.emitExpoEvent('ExpoLinking', 'onURLReceived', { url });
}
