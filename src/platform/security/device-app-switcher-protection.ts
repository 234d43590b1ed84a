import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { AppSwitcherProtection } from '../../core/runtime/backup-services';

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
