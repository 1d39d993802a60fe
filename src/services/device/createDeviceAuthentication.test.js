import { authenticateAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';
import { createDeviceAuthentication } from './createDeviceAuthentication';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

function authenticateWithResult(nativeResult) {
  authenticateAsync.mockResolvedValue(nativeResult);
  return createDeviceAuthentication().authenticateUser('Unlock');
}

describe('createDeviceAuthentication', () => {
  it('leaves the passcode fallback enabled', async () => {
    await authenticateWithResult({ success: true });

    expect(authenticateAsync).toHaveBeenCalledWith({
      promptMessage: 'Unlock',
      requireConfirmation: false,
    });
  });

  it('reports a success', async () => {
    expect(await authenticateWithResult({ success: true })).toBe('succeeded');
  });

  it('reports a phone without a passcode', async () => {
    const error = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';

    expect(await authenticateWithResult({ success: false, error })).toBe('noPasscode');
  });

  it.each(['user_cancel', 'system_cancel', 'lockout', 'not_available', 'unknown'])(
    'reports %s as a failure',
    async (error) => {
      expect(await authenticateWithResult({ success: false, error })).toBe('failed');
    },
  );
});
