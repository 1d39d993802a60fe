import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A phone without a vibrator rejects; feedback is optional.
function ignoreError() {}

/** Touch feedback. The methods never fail. */
export function createHaptics() {
  return {
    playSelection: () => selectionAsync().catch(ignoreError),
    playSuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
    playAlert: () => notificationAsync(NotificationFeedbackType.Warning).catch(ignoreError),
  };
}
