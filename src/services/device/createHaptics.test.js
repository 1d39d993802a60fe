import { createHaptics } from './createHaptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: () => Promise.reject(new Error('No vibrator')),
  selectionAsync: () => Promise.reject(new Error('No vibrator')),
}));

describe('createHaptics', () => {
  it.each(['playSelection', 'playSuccess', 'playAlert'])(
    '%s ignores a native failure',
    async (methodName) => {
      await expect(createHaptics()[methodName]()).resolves.toBeUndefined();
    },
  );
});
