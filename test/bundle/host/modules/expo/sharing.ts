import { createAsyncNoOps, createNoOps, type NativeHost } from '../../native-host';

export function installSharing(host: NativeHost): void {
  host.defineExpoModule('ExpoSharing', {
    getSharedPayloads: () => [],
    ...createNoOps('clearSharedPayloads'),
    ...createAsyncNoOps('shareAsync'),
  });
}
