import { authenticateAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

const NO_PASSCODE_ERROR = Platform.select({ ios: 'passcode_not_set', android: 'not_enrolled' });

/** The phone's own prompt: biometrics, or its passcode in their place. */
export function createDeviceAuthentication() {
  return {
    /**
     * While the prompt shows, the app is `inactive` on iOS and may be `background` on Android.
     *
     * @returns {Promise<'succeeded' | 'failed' | 'noPasscode'>} `failed` includes a cancellation.
     */
    async authenticateUser(promptMessage) {
      const { success, error } = await authenticateAsync({
        promptMessage,
        requireConfirmation: false,
      });
      if (success) {
        return 'succeeded';
      }
      return error === NO_PASSCODE_ERROR ? 'noPasscode' : 'failed';
    },
  };
}
