import { buildCycle } from '../../../test/builders/cycles';
import { buildProState, buildState, PRO_ENTITLEMENT, PROFILE } from '../../../test/builders/state';
import { resumeApp, runPendingWork } from '../../../test/drivers/services';
import { createMonitoredStore, relaunchStore } from '../../../test/drivers/store';
import { startReminderMonitor } from './reminderMonitor';

// The cycle of `buildState` is due on 2027-01-27.
const PERIOD_STATE = buildState({ profile: { ...PROFILE, remindersPeriod: true } });
const JOURNAL_STATE = buildProState({ profile: { ...PROFILE, remindersJournal: true } });

async function listScheduled({ services }) {
  await runPendingWork();
  return services.notifications.listScheduled();
}

async function listFireTimes(appStore) {
  return (await listScheduled(appStore)).map(({ fireAt }) => fireAt);
}

function resumeAppAt(appStore, now) {
  appStore.services.clock.setNow(new Date(now));
  resumeApp(appStore.services);
}

describe('period reminder', () => {
  it('is scheduled two days before the predicted start', async () => {
    const appStore = await createMonitoredStore({ state: PERIOD_STATE });

    expect(await listFireTimes(appStore)).toEqual([new Date('2027-01-25T09:00')]);
  });

  it('is pending exactly once after the time changes', async () => {
    const appStore = await createMonitoredStore();
    appStore.actions.saveReminderSettings({ remindersPeriod: true });
    appStore.actions.saveReminderSettings({ reminderTime: '20:00' });

    expect(await listFireTimes(appStore)).toEqual([new Date('2027-01-25T20:00')]);
  });

  it('is cancelled when turned off', async () => {
    const appStore = await createMonitoredStore({ state: PERIOD_STATE });
    appStore.actions.saveReminderSettings({ remindersPeriod: false });

    expect(await listScheduled(appStore)).toEqual([]);
  });

  it('is cancelled when the only cycle is deleted', async () => {
    const appStore = await createMonitoredStore({ state: PERIOD_STATE });
    appStore.store.setState({ cycles: [] });

    expect(await listScheduled(appStore)).toEqual([]);
  });

  it.each([
    ['before', '2027-01-23', '2027-02-14T09:00'],
    ['after', '2027-01-27', '2027-02-22T09:00'],
  ])(
    'moves to the next cycle when the period starts %s it fires',
    async (_order, startDate, expectedTime) => {
      const appStore = await createMonitoredStore({ state: PERIOD_STATE });
      resumeAppAt(appStore, `${startDate}T12:00`);
      appStore.store.setState({ cycles: [...PERIOD_STATE.cycles, buildCycle(startDate, null)] });

      expect(await listFireTimes(appStore)).toEqual([new Date(expectedTime)]);
    },
  );

  it('is not scheduled again during a late week', async () => {
    const appStore = await createMonitoredStore({ state: PERIOD_STATE });
    const scheduleNotification = jest.spyOn(
      appStore.services.notifications,
      'scheduleNotification',
    );
    for (const day of ['01-27', '01-28', '01-29', '01-30', '01-31', '02-01', '02-02']) {
      resumeAppAt(appStore, `2027-${day}T08:00`);
      await runPendingWork();
    }

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  it('does not fire again when the time moves later after it fired and the app restarted', async () => {
    const firstStore = await createMonitoredStore({ state: PERIOD_STATE });
    firstStore.stopMonitors();
    firstStore.services.clock.setNow(new Date('2027-01-25T10:00'));
    const appStore = await relaunchStore(firstStore);
    startReminderMonitor(appStore);
    appStore.actions.saveReminderSettings({ reminderTime: '20:00' });

    expect(await listScheduled(appStore)).toEqual([]);
  });

  it('does not fire again when turned off and on after it fired', async () => {
    const appStore = await createMonitoredStore({ state: PERIOD_STATE });
    resumeAppAt(appStore, '2027-01-25T10:00');
    appStore.actions.saveReminderSettings({ remindersPeriod: false });
    appStore.actions.saveReminderSettings({ remindersPeriod: true, reminderTime: '20:00' });

    expect(await listScheduled(appStore)).toEqual([]);
  });

  it('does not count a cancelled reminder as fired', async () => {
    const appStore = await createMonitoredStore({ state: PERIOD_STATE });
    appStore.actions.saveReminderSettings({ remindersPeriod: false });
    resumeAppAt(appStore, '2027-01-25T10:00');
    appStore.actions.saveReminderSettings({ remindersPeriod: true, reminderTime: '20:00' });

    expect(await listFireTimes(appStore)).toEqual([new Date('2027-01-25T20:00')]);
  });

  it('stays pending when the time moves into the past on its day', async () => {
    const appStore = await createMonitoredStore({ state: PERIOD_STATE, now: '2027-01-25T08:00' });
    appStore.actions.saveReminderSettings({ reminderTime: '07:00' });

    expect(await listFireTimes(appStore)).toEqual([new Date('2027-01-25T09:00')]);
  });

  it('keeps its local time in a new time zone', async () => {
    setTimeZone('Europe/London');
    const appStore = await createMonitoredStore({ state: PERIOD_STATE });
    setTimeZone('Asia/Tokyo');
    resumeApp(appStore.services);

    expect(await listFireTimes(appStore)).toEqual([new Date('2027-01-25T00:00Z')]);
  });

  it('is scheduled on the next foreground after scheduling fails', async () => {
    const appStore = await createMonitoredStore();
    jest
      .spyOn(appStore.services.notifications, 'scheduleNotification')
      .mockRejectedValueOnce(new Error('Not authorized'));
    appStore.actions.saveReminderSettings({ remindersPeriod: true });
    await runPendingWork();
    resumeApp(appStore.services);

    expect(await listFireTimes(appStore)).toEqual([new Date('2027-01-25T09:00')]);
  });
});

describe('journal reminder', () => {
  it('repeats daily at reminderTime', async () => {
    const appStore = await createMonitoredStore({ state: JOURNAL_STATE });

    expect(await listScheduled(appStore)).toMatchObject([
      { id: 'journalReminder', dailyTime: '09:00' },
    ]);
  });

  it('is cancelled when Pro expires', async () => {
    const expiresAt = new Date('2027-01-09T13:00').toISOString();
    const entitlement = { ...PRO_ENTITLEMENT, expiresAt, willRenew: false };
    const appStore = await createMonitoredStore({ state: { ...JOURNAL_STATE, entitlement } });
    await jest.advanceTimersByTimeAsync(60 * 60_000);

    expect(await listScheduled(appStore)).toEqual([]);
  });

  it('cannot be turned on without Pro', async () => {
    const { actions } = await createMonitoredStore();

    expect(() => actions.saveReminderSettings({ remindersJournal: true })).toThrow('Phasewell Pro');
  });
});

describe('both reminders', () => {
  it('are off by default', async () => {
    const appStore = await createMonitoredStore({ state: buildProState() });

    expect(await listScheduled(appStore)).toEqual([]);
  });

  it('reject an invalid reminderTime', async () => {
    const { actions } = await createMonitoredStore();

    expect(() => actions.saveReminderSettings({ reminderTime: '24:00' })).toThrow('Choose a time.');
  });

  it.each([PERIOD_STATE, JOURNAL_STATE])('mention no period or phase (%#)', async (state) => {
    const [{ title, body }] = await listScheduled(await createMonitoredStore({ state }));

    expect(`${title} ${body}`).not.toMatch(/period|cycle|phase|menstru|follicul|ovulat|luteal/i);
  });
});
