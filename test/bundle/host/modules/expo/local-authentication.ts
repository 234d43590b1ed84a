import type { NativeHost } from '../../native-host';

/** `SecurityLevel.BIOMETRIC_STRONG`. */
const STRONG_BIOMETRIC_LEVEL = 3;

export function installLocalAuthentication(host: NativeHost): void {
  host.defineExpoModule('ExpoLocalAuthentication', {
    authenticateAsync: async () => ({ success: true }),
    getEnrolledLevelAsync: async () => STRONG_BIOMETRIC_LEVEL,
  });
}
