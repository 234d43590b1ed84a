import { createNoOps, type NativeHost } from '../../native-host';

export function installSound(host: NativeHost): void {
  host.defineTurboModule('SoundManager', createNoOps('playTouchSound'), 'android');
}
