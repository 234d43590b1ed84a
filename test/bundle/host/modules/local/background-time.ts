import { createAsyncNoOps, type NativeHost } from '../../native-host';

export function installBackgroundTime(host: NativeHost): void {
  let lastTaskId = 0;
  const members = { beginTask: async () => ++lastTaskId, ...createAsyncNoOps('endTask') };
  host.defineExpoModule('BackgroundTime', members, 'ios');
}
