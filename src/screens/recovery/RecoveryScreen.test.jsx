import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, renderApp } from '../../../test/renderApp';
import { createTestServices } from '../../../test/testStore';

const corruptMonthOptions = { rawValues: { 'phasewell:meals:2026-11': '[{"id":' } };

describe('RecoveryScreen', () => {
  it('names the corrupt month', async () => {
    await renderApp(corruptMonthOptions);

    expect(screen.getByText('November 2026')).toBeOnTheScreen();
  });

  it('opens the rest after Continue', async () => {
    await renderApp(corruptMonthOptions);
    await pressButton('Continue');

    expect(screen.getByLabelText('Day 11, Follicular')).toBeOnTheScreen();
  });

  it('shares the raw data', async () => {
    const services = await renderApp(corruptMonthOptions);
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
