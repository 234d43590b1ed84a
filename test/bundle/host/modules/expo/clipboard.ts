import type { NativeHost } from '../../native-host';

export function installClipboard(host: NativeHost): void {
  host.defineExpoModule('ExpoClipboard', { getStringAsync: async () => '' });
}
