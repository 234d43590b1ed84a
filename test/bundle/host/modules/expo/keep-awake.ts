import { createAsyncNoOps, type NativeHost } from '../../native-host';

export function installKeepAwake(host: NativeHost): void {
  host.defineExpoModule('ExpoKeepAwake', createAsyncNoOps('activate', 'deactivate'));
}
