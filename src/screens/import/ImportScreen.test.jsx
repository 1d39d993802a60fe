import { screen } from '@testing-library/react-native';
import { buildCycle } from '../../../test/builders/cycles';
import { buildDripCsv, buildExportText, buildStrongCsv } from '../../../test/builders/importFiles';
import { buildProState, buildState, PROFILE } from '../../../test/builders/state';
import { advanceTime, renderApp } from '../../../test/drivers/app';
import { pressButton, pressControl } from '../../../test/drivers/controls';
import { acceptDisclaimer } from '../../../test/drivers/flows';
import { readFixture } from '../../../test/drivers/importParser';
import { readStoredValues } from '../../../test/drivers/services';
import { launchStore } from '../../../test/drivers/store';
import { listRecords } from '../../domain/monthlyRecords';

const DRIP_CSV = buildDripCsv(
  {},
  { date: '2026-10-14' },
  { date: '2026-10-25', 'bleeding.value': '0' },
);

/** Opens Import from Account, or from Welcome if `state` has no profile. */
async function openImport(state, text) {
  const services = await renderApp({ state });
  services.documentPicker.setDocument(text === null ? null : { text });
  for (const name of state.profile ? ['Account', /Import data/] : ['Import my data']) {
    await pressButton(name);
  }
  return services;
}

async function pressButtonAndWait(name) {
  await pressButton(name);
  await advanceTime(100);
}

async function previewFile(state, text) {
  const services = await openImport(state, text);
  await pressButtonAndWait('Choose a file');
  return services;
}

describe('Import from Account', () => {
  it('stays on the first step if she cancels the picker', async () => {
    await previewFile(buildState(), null);

    expect(screen.getByText('Bring your history')).toBeOnTheScreen();
  });

  it('shows progress before it parses', async () => {
    await openImport(buildState(), DRIP_CSV);
    await pressButton('Choose a file');

    expect(screen.getByRole('progressbar', { name: 'Reading the file' })).toBeOnTheScreen();
  });

  it('previews the source, counts, dates and skips', async () => {
    await previewFile(buildState(), DRIP_CSV);

    for (const text of [
      'From drip',
      '1 period',
      '13 Oct 2026 – 14 Oct 2026',
      /1 day skipped: spotting/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('writes nothing during the preview', async () => {
    const services = await openImport(buildState(), DRIP_CSV);
    const expectedValues = await readStoredValues(services);
    await pressButtonAndWait('Choose a file');

    expect(await readStoredValues(services)).toEqual(expectedValues);
  });

  it('names the cause of a refusal', async () => {
    await previewFile(buildState(), buildExportText({ version: 2 }));

    expect(screen.getByRole('alert')).toHaveTextContent(/newer version of Phasewell/);
  });

  it('requires the unit that the file does not state', async () => {
    await previewFile(buildProState(), readFixture('strong-unstated-unit.csv'));
    await pressButtonAndWait('Import');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose kg or lb first.');
  });

  it('stores the sets in the chosen unit', async () => {
    const services = await previewFile(buildProState(), readFixture('strong-unstated-unit.csv'));
    await pressControl('radio', 'lb');
    await pressButtonAndWait('Import');

    const { workouts } = (await launchStore(services)).store.getState();
    expect(listRecords(workouts)[0].sets[0].unit).toBe('lb');
  });

  it('offers a free user no import of workouts', async () => {
    await previewFile(buildState(), buildStrongCsv({}));

    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  it('returns to the preview after she buys Pro for workouts', async () => {
    await previewFile(buildState(), buildStrongCsv({}));
    await pressButtonAndWait('See Pro plans');
    await pressButtonAndWait('Subscribe yearly');
    await pressButtonAndWait('Import');

    expect(screen.getByText('Import complete')).toBeOnTheScreen();
  });

  it('stays on the write progress when Back is pressed', async () => {
    const { keyValueStorage } = await previewFile(buildState(), DRIP_CSV);
    jest
      .spyOn(keyValueStorage, 'setItem')
      .mockResolvedValueOnce()
      .mockReturnValue(new Promise(() => {}));
    await pressButtonAndWait('Import');
    await pressButtonAndWait('Back');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 33 });
  });

  it('is complete only once the records are stored', async () => {
    const services = await previewFile(buildProState(), readFixture('strong-unstated-unit.csv'));
    await pressControl('radio', 'lb');
    services.keyValueStorage.setMode('diskFull');
    await pressButtonAndWait('Import');
    expect(screen.getByText(/Your import isn’t saved yet/)).toBeOnTheScreen();
    services.keyValueStorage.setMode('working');
    await pressButtonAndWait('Import');

    expect(screen.getByText('Import complete')).toBeOnTheScreen();
  });
});

describe('Import from Welcome', () => {
  const profile = { ...PROFILE, avgCycleLength: 30 };
  const exportText = buildExportText({ profile, cycles: [buildCycle('2026-12-30')] });

  async function importFile(text) {
    await previewFile({}, text);
    await pressButtonAndWait('Import');
    await pressButton('Continue');
  }

  async function importAndAcceptDisclaimer(text) {
    await importFile(text);
    await acceptDisclaimer();
  }

  it('still requires the disclaimer', async () => {
    await importFile(exportText);
    await pressButton('Get started');

    expect(screen.getByText('Please accept this to continue.')).toBeOnTheScreen();
  });

  it('asks nothing that her export answers', async () => {
    await importAndAcceptDisclaimer(exportText);
    await pressButton('Not now');

    expect(screen.getByText('Next period in 20 days')).toBeOnTheScreen();
  });

  it('asks only for the last period if her export has none', async () => {
    await importAndAcceptDisclaimer(buildExportText({ profile }));
    await pressButton('Friday, 1 January');
    await pressButton('Finish');

    expect(screen.getByRole('button', { name: 'Not now' })).toBeOnTheScreen();
  });

  it('skips the last-period question after another app’s periods', async () => {
    await importAndAcceptDisclaimer(DRIP_CSV);

    expect(screen.getByText('How long is your cycle, usually?')).toBeOnTheScreen();
  });

  it('defers workouts until after set-up', async () => {
    await previewFile({}, buildStrongCsv({}));

    expect(screen.getByRole('alert')).toHaveTextContent(/Come back after set-up/);
  });
});
