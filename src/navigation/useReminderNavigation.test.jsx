import { act, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, renderApp } from '../../test/drivers/app';
import { fillField, openTab, pressButton } from '../../test/drivers/controls';
import { renderProfile } from '../../test/drivers/flows';
import { createTestServices } from '../../test/drivers/services';

async function tapNotification(services, id) {
  act(() => services.notifications.tapNotification(id));
  await advanceTime();
}

describe('useReminderNavigation', () => {
  it.each([
    ['periodReminder', 'Cycle'],
    ['journalReminder', 'Journal'],
    ['restTimer', 'Today'],
  ])('opens a cold start from %s on %s', async (id, tabName) => {
    const services = await createTestServices();
    services.notifications.tapNotification(id);
    await launchApp(services);

    expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
  });

  it('opens the tab from a stacked screen on a repeated tap', async () => {
    const services = await renderApp();
    await tapNotification(services, 'journalReminder');
    await openTab('Today');
    await pressButton('Account');
    await tapNotification(services, 'journalReminder');

    expect(screen.getByRole('tab', { name: 'Journal' })).toBeSelected();
  });

  it('asks before closing a form with changes', async () => {
    const services = await renderProfile();
    await fillField('Fat', '70');
    await tapNotification(services, 'periodReminder');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('does not skip onboarding', async () => {
    const services = await renderApp({ state: {} });
    await tapNotification(services, 'periodReminder');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});
