import { buildProState } from '../../../test/builders/state';
import { runPendingWork } from '../../../test/drivers/services';
import { createMonitoredStore, relaunchStore } from '../../../test/drivers/store';
import { startRestTimerMonitor } from './restTimerMonitor';

describe('startRestTimerMonitor', () => {
  let appStore;
  let services;

  async function startTimerAndWait(durationMs = 0) {
    appStore.actions.startRestTimer();
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  function listFireTimes() {
    return services.notifications.listScheduled().map(({ fireAt }) => fireAt);
  }

  beforeEach(async () => {
    appStore = await createMonitoredStore({ state: buildProState() });
    services = appStore.services;
    appStore.actions.startWorkout();
  });

  it('plays one haptic at 90 seconds in the foreground', async () => {
    await startTimerAndWait(89_999);
    expect(services.haptics.playedPatterns).toEqual([]);

    await jest.advanceTimersByTimeAsync(1);
    expect(services.haptics.playedPatterns).toEqual(['alert']);
  });

  it('cancels the notification once the haptic has played', async () => {
    await startTimerAndWait(90_000);

    expect(listFireTimes()).toEqual([]);
  });

  it('moves the notification when 15 seconds are added', async () => {
    await startTimerAndWait(10_000);
    appStore.actions.extendRestTimer();
    await runPendingWork();

    expect(listFireTimes()).toEqual([new Date('2027-01-09T12:01:45')]);
  });

  it.each(['pauseRestTimer', 'resetRestTimer', 'discardWorkout'])(
    'gives no alert after %s',
    async (actionName) => {
      await startTimerAndWait(10_000);
      appStore.actions[actionName]();
      await jest.advanceTimersByTimeAsync(100_000);

      expect([...listFireTimes(), ...services.haptics.playedPatterns]).toEqual([]);
    },
  );

  it('keeps one notification at 90 seconds across a relaunch', async () => {
    await startTimerAndWait(60_000);
    appStore.stopMonitors();
    startRestTimerMonitor(await relaunchStore(appStore));
    await runPendingWork();

    expect(listFireTimes()).toEqual([new Date('2027-01-09T12:01:30')]);
  });

  it('leaves the alert to the notification in the background', async () => {
    await startTimerAndWait();
    services.appState.setStatus('background');
    await jest.advanceTimersByTimeAsync(90_000);

    expect(listFireTimes()).toEqual([new Date('2027-01-09T12:01:30')]);
    expect(services.haptics.playedPatterns).toEqual([]);
  });

  it('plays no haptic for a timeout that fires late after suspension', async () => {
    await startTimerAndWait();
    services.clock.setNow(new Date('2027-01-09T12:05'));
    await jest.advanceTimersByTimeAsync(90_000);

    expect(services.haptics.playedPatterns).toEqual([]);
  });

  it('requests no permission before the first use', async () => {
    appStore.actions.setRestDuration(60);
    await runPendingWork();

    expect(await services.notifications.getPermission()).toBe('undetermined');
  });

  it('requests the permission once, even if it stays undetermined', async () => {
    const requestPermission = jest
      .spyOn(services.notifications, 'requestPermission')
      .mockResolvedValue('denied');
    await startTimerAndWait(100_000);
    await startTimerAndWait();

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('plays the haptic when scheduling the notification fails', async () => {
    jest
      .spyOn(services.notifications, 'scheduleNotification')
      .mockRejectedValue(new Error('Scheduling failed'));
    await startTimerAndWait(90_000);

    expect(services.haptics.playedPatterns).toEqual(['alert']);
  });
});
