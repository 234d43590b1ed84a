import { createNoOps, type NativeHost } from '../../native-host';

/** Defines react-native-keyboard-controller, and the module behind `Keyboard`. The host shows no keyboard. */
export function installKeyboardController(host: NativeHost): void {
  host.defineTurboModule('KeyboardController', {
    getConstants: () => ({ keyboardBorderRadius: 0 }),
    ...createNoOps('setInputMode', 'setDefaultMode', 'preload', 'dismiss'),
    viewPositionInWindow: async () => ({ x: 0, y: 0, ...host.device.windowSize }),
  });
  host.defineTurboModule('KeyboardObserver', {}, 'ios');
}
