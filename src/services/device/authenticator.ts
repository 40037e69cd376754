import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { i18n } from '../../i18n';
import type { DeviceAuthenticator } from '../../types/device';

export const authenticator: DeviceAuthenticator = {
  async authenticateUser(promptMessage) {
    // By default the prompt falls back to the passcode when biometrics are missing, denied or locked out.
    const { success } = await authenticateAsync({
      promptMessage,
      cancelLabel: i18n.t('common.cancel'),
      requireConfirmation: false,
    });
    if (success) return 'authenticated';
    // The platforms' error codes differ, and `isEnrolledAsync` ignores a passcode without biometrics.
    return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'noPasscode' : 'rejected';
  },
};
