import { createAsyncNoOps, type NativeHost } from '../../native-host';

export function installHaptics(host: NativeHost): void {
  const iosNames = ['impactAsync', 'notificationAsync', 'selectionAsync'];
  host.defineExpoModule(
    'ExpoHaptics',
    createAsyncNoOps(...(host.device.platform === 'ios' ? iosNames : ['performHapticsAsync'])),
  );
}
