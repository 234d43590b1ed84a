import type { NativeHost } from '../../native-host';

/** Defines `Appearance` for a system in light mode. */
export function installAppearance(host: NativeHost): void {
  let colorScheme = 'light';
  host.defineTurboModule('Appearance', {
    getColorScheme: () => colorScheme,
    setColorScheme(override: string) {
      colorScheme = override === 'dark' ? 'dark' : 'light';
      host.emitDeviceEvent('appearanceChanged', { colorScheme });
    },
  });
}
