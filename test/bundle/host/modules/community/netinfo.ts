import type { Device } from '../../device';
import { createNoOps, type NativeHost } from '../../native-host';

/** Only Android reports `isInternetReachable`. On iOS the library's default is to find out with a request of its own. */
function getNetworkState({ isOnline, platform }: Device): object {
  return {
    type: isOnline ? 'wifi' : 'none',
    isConnected: isOnline,
    ...(platform === 'android' && { isInternetReachable: isOnline }),
  };
}

export function installNetInfo(host: NativeHost): void {
  host.defineTurboModule('RNCNetInfo', {
    getCurrentState: async () => getNetworkState(host.device),
    ...createNoOps('configure'),
  });
}

export function sendNetworkState(host: NativeHost): void {
  host.emitDeviceEvent('netInfo.networkStatusDidChange', getNetworkState(host.device));
}
