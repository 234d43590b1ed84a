import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../core/runtime/services';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // By default NetInfo tests reachability with requests to Google. The app talks only to the user's server.
  configure({ reachabilityShouldRun: () => false });
  return { subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)) };
}
