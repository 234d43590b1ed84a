import { version as reactNativeVersion } from 'react-native/package.json';
import type { NativeHost } from '../../native-host';

/** Android 16 has API level 36. */
const ANDROID_API_LEVEL_OFFSET = 20;
const MIN_TABLET_WIDTH = 600;

/** Defines the modules that only describe the system, the window and the build. */
export function installPlatformConstants(host: NativeHost): void {
  const { platform, systemVersion, windowSize } = host.device;
  const defineConstants = (name: string, constants: object): void =>
    host.defineTurboModule(name, { getConstants: () => constants });
  const displayMetrics = { ...windowSize, scale: 3, fontScale: 1 };
  const [major, minor, patch] = reactNativeVersion.split('.').map(Number);
  const systemConstants =
    platform === 'ios'
      ? { osVersion: `${systemVersion}.0`, interfaceIdiom: windowSize.width < MIN_TABLET_WIDTH ? 'phone' : 'pad' }
      : { Release: String(systemVersion), Version: systemVersion + ANDROID_API_LEVEL_OFFSET, uiMode: 'normal' };

  defineConstants('PlatformConstants', { ...systemConstants, reactNativeVersion: { major, minor, patch } });
  defineConstants('DeviceInfo', { Dimensions: { window: displayMetrics, screen: displayMetrics } });
  defineConstants('I18nManager', { isRTL: false, doLeftAndRightSwapInRTL: true });
  defineConstants('SourceCode', {
    scriptURL: platform === 'ios' ? 'file:///Budget.app/main.jsbundle' : 'assets://index.android.bundle',
  });
}
