import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { DeviceAuthenticator, AppSwitcherProtection } from '../../core/runtime/services';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** How iOS and Android report a phone without a passcode. The second can also mean that only biometrics are missing. */
const NO_PASSCODE_ERRORS = ['passcode_not_set', 'not_enrolled'];

export const deviceAuthenticator: DeviceAuthenticator = {
  async authenticateUser(promptMessage) {
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    if (result.success) {
      return 'authenticated';
    }
    const hasNoPasscode =
      NO_PASSCODE_ERRORS.includes(result.error) && (await getEnrolledLevelAsync()) === SecurityLevel.NONE;
    return hasNoPasscode ? 'unavailable' : 'denied';
  },
};

const MAX_BLUR_INTENSITY = 1;

export const deviceAppSwitcherProtection: AppSwitcherProtection = {
  async setEnabled(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
    }
    // These clear and set FLAG_SECURE, which also blocks screenshots. A recreated activity has a new window without the
    // flag, and the library ignores a second request to set it unless it was cleared in between.
    await allowScreenCaptureAsync();
    if (isEnabled) {
      await preventScreenCaptureAsync();
    }
  },
};
