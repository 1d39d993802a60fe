import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildProState, buildState, PROFILE } from '../../../test/builders/state';
import { renderApp } from '../../../test/drivers/app';
import { pickTime, pressButton, pressControl } from '../../../test/drivers/controls';

const PERIOD_PROFILE = { ...PROFILE, remindersPeriod: true };

async function openReminders({ state = buildProState(), permission = 'undetermined', now } = {}) {
  const services = await renderApp({ state, now });
  services.notifications.setMode(permission);
  await pressButton('Account');
  await pressButton(/^Reminders/);
  return services;
}

describe('RemindersScreen', () => {
  it('shows when the period reminder fires', async () => {
    await openReminders();
    await pressControl('switch', /^Period due/);

    expect(screen.getByText('Next: Mon 25 Jan, 09:00')).toBeOnTheScreen();
  });

  it('says that the next reminder waits for the next period', async () => {
    await openReminders({
      state: buildState({ profile: PERIOD_PROFILE }),
      now: '2027-01-26T12:00',
    });

    expect(screen.getByText('The next one is set when you log your next period')).toBeOnTheScreen();
  });

  it('summarizes the settings in the menu', async () => {
    await openReminders();
    await pressControl('switch', /^Period due/);
    await pressControl('switch', /^Journal/);
    await pressButton('Remind me at: 09:00');
    await pickTime('20:00');
    await pressButton('Back');

    expect(screen.getByText('Period due and journal, 20:00')).toBeOnTheScreen();
  });

  it('leaves the reminder off when the permission request is refused', async () => {
    const services = await openReminders();
    services.notifications.setMode('denied');
    await pressControl('switch', /^Period due/);

    expect(screen.getByRole('switch', { name: /^Period due/ })).not.toBeChecked();
  });

  it('disables both switches with a note while the permission is denied', async () => {
    await openReminders({ permission: 'denied' });

    expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(2);
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('reports a denied permission in the menu', async () => {
    await openReminders({ state: buildState({ profile: PERIOD_PROFILE }), permission: 'denied' });
    await pressButton('Back');

    expect(screen.getByText('Off in your phone’s Settings')).toBeOnTheScreen();
  });

  it('opens Settings from the note', async () => {
    const services = await openReminders({ permission: 'denied' });
    await pressButton('Settings');

    expect(services.systemSettings.getOpenCount()).toBe(1);
  });

  it('enables the switches on return with the permission granted', async () => {
    const { appState, notifications } = await openReminders({ permission: 'denied' });
    await act(async () => {
      appState.setStatus('background');
      notifications.setMode('granted');
      appState.setStatus('active');
    });

    expect(screen.getAllByRole('switch', { disabled: false })).toHaveLength(2);
  });

  it('requests the permission for a reminder that is already on', async () => {
    const services = await openReminders({ state: buildState({ profile: PERIOD_PROFILE }) });
    await pressButton('Allow');

    expect(await services.notifications.getPermission()).toBe('granted');
  });

  it('opens the Paywall from the journal reminder of a free user', async () => {
    await openReminders({ state: buildState() });
    await pressButton(/^Journal/);

    expect(screen.getByRole('button', { name: 'Not now' })).toBeOnTheScreen();
  });

  it('explains exact alarms only on Android', async () => {
    const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    await openReminders();
    versionSpy.mockRestore();

    expect(screen.queryAllByText('Get alerts on time')).toHaveLength(
      Platform.select({ android: 1, ios: 0 }),
    );
  });
});
