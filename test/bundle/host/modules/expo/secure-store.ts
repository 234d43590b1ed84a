import type { NativeHost } from '../../native-host';

/** The raw value in expo-secure-store's SecureStoreAccessible.swift. Android has no such constant. */
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export function installSecureStore(host: NativeHost): void {
  const { secrets, platform } = host.device;
  host.defineExpoModule('ExpoSecureStore', {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: platform === 'ios' ? AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY : undefined,
    getValueWithKeyAsync: async (key: string) => secrets.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => void secrets.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => void secrets.delete(key),
  });
}
