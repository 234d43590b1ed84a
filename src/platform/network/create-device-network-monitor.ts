import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../../core/runtime/services';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // By default NetInfo tests reachability with requests to Google. The app talks only to the user's server.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let previousNetworkKey: string | undefined;
      return addEventListener((state) => {
        // Android also reports each change of the signal strength.
        const networkKey = [state.isConnected, state.type, state.type === 'wifi' && state.details?.ipAddress].join();
        if (networkKey !== previousNetworkKey) {
          previousNetworkKey = networkKey;
          listener(state.isConnected !== false);
        }
      });
    },
  };
}
