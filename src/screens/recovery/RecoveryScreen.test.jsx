import { screen } from '@testing-library/react-native';
import { PROFILE } from '../../../test/builders/state';
import { launchApp, renderApp } from '../../../test/drivers/app';
import { pressButton } from '../../../test/drivers/controls';
import { createTestServices } from '../../../test/drivers/services';

const CORRUPT_MONTH_OPTIONS = { rawValues: { 'phasewell:meals:2026-11': '[{"id":' } };

describe('RecoveryScreen', () => {
  it('names the corrupt month', async () => {
    await renderApp(CORRUPT_MONTH_OPTIONS);

    expect(screen.getByText('November 2026')).toBeOnTheScreen();
  });

  it('opens the rest after Continue', async () => {
    await renderApp(CORRUPT_MONTH_OPTIONS);
    await pressButton('Continue');

    expect(screen.getByLabelText('Day 11, Follicular')).toBeOnTheScreen();
  });

  it('shares the raw data', async () => {
    const services = await renderApp(CORRUPT_MONTH_OPTIONS);
    await pressButton('Export raw data');

    expect(services.exportFiles.getSharedFile().fileName).toBe('phasewell-raw-2027-01-09.json');
  });

  it('opens the app when Retry can read the data', async () => {
    const services = await createTestServices();
    services.keyValueStorage.setMode('readFailure');
    await launchApp(services);
    services.keyValueStorage.setMode('working');
    await pressButton('Retry');

    expect(screen.getByLabelText('Day 11, Follicular')).toBeOnTheScreen();
  });

  it('asks for an update, with no Continue, for data of a newer version', async () => {
    await renderApp({ rawValues: { 'phasewell:formatVersion': '2' } });

    expect(screen.getByText('Please update Phasewell')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });
});

describe('RecoveryScreen after a crash', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  it.each([
    [
      'the launch repair',
      { 'phasewell:cycleRevision': '2', 'phasewell:meals:2027-01': '[{"id":"a"},{"id":"a"}]' },
    ],
    [
      'a monitor',
      {
        'phasewell:profile': JSON.stringify({
          ...PROFILE,
          remindersPeriod: true,
          reminderTime: '25:00',
        }),
      },
    ],
    ['a render', { 'phasewell:activeWorkout': '{}' }],
  ])('finds the malformed value that crashed %s', async (_step, rawValues) => {
    await renderApp({ rawValues });

    expect(screen.getByText('Some records can’t be read')).toBeOnTheScreen();
  });

  it('opens the app without the malformed value on Continue', async () => {
    await renderApp({ rawValues: { 'phasewell:activeWorkout': '{}' } });
    await pressButton('Continue');

    expect(screen.getByLabelText('Day 11, Follicular')).toBeOnTheScreen();
  });

  async function launchWithCrash() {
    const services = await createTestServices();
    jest.spyOn(services.notifications, 'subscribeToTaps').mockImplementationOnce(() => {
      throw new Error('subscribeToTaps failed');
    });
    await launchApp(services);
  }

  it('offers the raw export if no stored value is malformed', async () => {
    await launchWithCrash();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export raw data' })).toBeEnabled();
  });

  it('opens the app again on Retry', async () => {
    await launchWithCrash();
    await pressButton('Retry');

    expect(screen.getByLabelText('Day 11, Follicular')).toBeOnTheScreen();
  });
});
