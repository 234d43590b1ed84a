import { createAsyncNoOps, type NativeHost } from '../../native-host';

export function installScreenCapture(host: NativeHost): void {
  host.defineExpoModule('ExpoScreenCapture', {
    ...createAsyncNoOps('preventScreenCapture', 'allowScreenCapture'),
    ...(host.device.platform === 'ios' &&
      createAsyncNoOps('enableAppSwitcherProtection', 'disableAppSwitcherProtection')),
  });
}
