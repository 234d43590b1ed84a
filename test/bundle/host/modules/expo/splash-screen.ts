import { createAsyncNoOps, createNoOps, type NativeHost } from '../../native-host';

export function installSplashScreen(host: NativeHost): void {
  host.defineExpoModule('ExpoSplashScreen', {
    ...createNoOps('hide'),
    ...createAsyncNoOps('preventAutoHideAsync', 'internalPreventAutoHideAsync', 'internalMaybeHideAsync'),
  });
}
