import { buildState } from '../../../test/builders/state';
import { createTestStore } from '../../../test/drivers/store';
import { isAppLocked } from '../../domain/appLock';
import { startAppLockMonitor } from './appLockMonitor';

/** Launches with the lock on. Each prompt stays open until `answerPrompt(result)`. */
async function launchLockedStore(initialStatus = 'active') {
  const appStore = await createTestStore({ state: buildState({ isAppLockEnabled: true }) });
  const { appState, clock, deviceAuthentication } = appStore.services;
  let resolvePrompt;
  const authenticateUser = jest.spyOn(deviceAuthentication, 'authenticateUser').mockImplementation(
    () =>
      new Promise((resolve) => {
        resolvePrompt = resolve;
      }),
  );
  appState.setStatus(initialStatus);
  startAppLockMonitor(appStore);

  return {
    authenticateUser,
    unlockApp: appStore.actions.unlockApp,
    setStatus: appState.setStatus,
    isLocked: () => isAppLocked(appStore.store.getState()),
    moveClock: (durationMs) => clock.setOffsetMs(clock.getOffsetMs() + durationMs),
    answerPrompt(result) {
      resolvePrompt(result);
      return new Promise(setImmediate);
    },
  };
}

describe('startAppLockMonitor', () => {
  it.each([
    ['succeeded', false],
    ['noPasscode', false],
    ['failed', true],
  ])('after a launch prompt with result %s, isLocked is %s', async (result, expected) => {
    const app = await launchLockedStore();
    await app.answerPrompt(result);

    expect(app.isLocked()).toBe(expected);
  });

  it('stays locked when the prompt rejects', async () => {
    const app = await launchLockedStore();
    await app.answerPrompt(Promise.reject(new Error('Missing activity')));

    expect(app.isLocked()).toBe(true);
  });

  it('defers the launch prompt until the app is active', async () => {
    const app = await launchLockedStore('inactive');
    expect(app.authenticateUser).not.toHaveBeenCalled();
    app.setStatus('active');

    expect(app.authenticateUser).toHaveBeenCalledTimes(1);
  });

  it.each([
    [30_000, false],
    [60_000, true],
    [-3_600_000, true],
  ])(
    'after the clock moves %i ms in the background, isLocked is %s',
    async (durationMs, expected) => {
      const app = await launchLockedStore();
      await app.answerPrompt('succeeded');
      app.setStatus('background');
      app.moveClock(durationMs);
      app.setStatus('active');

      expect(app.isLocked()).toBe(expected);
    },
  );

  it.each(['inactive', 'background'])(
    'does not prompt again after a cancelled prompt that made the app %s',
    async (status) => {
      const app = await launchLockedStore();
      app.setStatus(status);
      await app.answerPrompt('failed');
      app.setStatus('active');

      expect(app.authenticateUser).toHaveBeenCalledTimes(1);
    },
  );

  it('prompts again on a return to the locked app', async () => {
    const app = await launchLockedStore();
    await app.answerPrompt('failed');
    app.setStatus('background');
    app.setStatus('active');

    expect(app.authenticateUser).toHaveBeenCalledTimes(2);
  });

  it('stays unlocked after two minutes in a passcode activity that succeeds', async () => {
    const app = await launchLockedStore();
    app.setStatus('background');
    app.moveClock(120_000);
    await app.answerPrompt('succeeded');
    app.setStatus('active');

    expect(app.isLocked()).toBe(false);
  });

  it('opens no second prompt while one is open', async () => {
    const app = await launchLockedStore();
    await app.unlockApp();

    expect(app.authenticateUser).toHaveBeenCalledTimes(1);
  });
});
