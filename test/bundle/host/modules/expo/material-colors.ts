import type { NativeHost } from '../../native-host';

/** Defines the functions with which expo-router and @expo/ui read Android's system palette. */
export function installMaterialColors(host: NativeHost): void {
  host.defineExpoModule('ExpoRouter', { Material3DynamicColor: () => '#6750A4' }, 'android');
  host.defineExpoModule(
    'ExpoUI',
    host.device.platform === 'android' ? { getMaterialColors: () => ({ error: '#B3261EFF' }) } : {},
  );
}
