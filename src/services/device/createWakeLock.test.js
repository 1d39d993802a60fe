import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createWakeLock } from './createWakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

describe.each([
  ['acquireLock', activateKeepAwakeAsync],
  ['releaseLock', deactivateKeepAwake],
])('createWakeLock: %s', (methodName, libraryFunction) => {
  it('passes the workout tag', async () => {
    await createWakeLock()[methodName]();

    expect(libraryFunction).toHaveBeenCalledWith('workout');
  });

  it('resolves when Android has no activity', async () => {
    libraryFunction.mockRejectedValueOnce(new Error('The current activity is no longer available'));

    await expect(createWakeLock()[methodName]()).resolves.toBeUndefined();
  });
});
