import { createNoOps, type NativeHost } from '../../native-host';

export function installStatusBar(host: NativeHost): void {
  host.defineTurboModule('StatusBarManager', {
    getConstants: () => ({ HEIGHT: 62 }),
    ...createNoOps('setHidden', 'setStyle'),
  });
}
