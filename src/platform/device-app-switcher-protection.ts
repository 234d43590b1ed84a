import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { AppSwitcherProtection } from '../core/runtime/backup-services';

const MAX_BLUR_INTENSITY = 1;

export const deviceAppSwitcherProtection: AppSwitcherProtection = {
  setEnabled(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
    }
    // These set FLAG_SECURE, which also blocks screenshots.
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
