import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { DeviceAuthenticator } from '../../core/runtime/backup-services';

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
    return hasNoPasscode ? 'unavailable' : 'refused';
  },
};
