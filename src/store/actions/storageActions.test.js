import { buildCycle } from '../../../test/builders/cycles';
import { buildFullState } from '../../../test/builders/fullState';
import { buildState } from '../../../test/builders/state';
import { getPortableRecords, importText } from '../../../test/drivers/dataTransfer';
import { getSkipCounts } from '../../../test/drivers/importParser';
import { createScenarioStore } from '../../../test/drivers/scenarioStore';
import { createTestServices, readStoredValues } from '../../../test/drivers/services';
import { createTestStore, launchStore, relaunchStore } from '../../../test/drivers/store';
import { addDays } from '../../domain/dates';
import { addRecords, listRecords } from '../../domain/monthlyRecords';
import { createAppStore } from '../createAppStore';

const TRUNCATED_JSON = '[{"id":"5d0c';
const INTACT_CYCLE = buildCycle('2026-12-01');
const TRUNCATED_CYCLES = `[${JSON.stringify(INTACT_CYCLE)},{"id":"5d0c`;
const CORRUPT_MONTH_OPTIONS = {
  state: buildState({ meals: { '2027-01': [{ id: 'meal', date: '2027-01-02' }] } }),
  rawValues: { 'phasewell:meals:2026-11': TRUNCATED_JSON },
};

describe('hydrateStore', () => {
  it.each([TRUNCATED_JSON, 'null', '{}', '[null]', ''])(
    'reports the month value %p as corrupt',
    async (text) => {
      const { store } = await createTestStore({ rawValues: { 'phasewell:meals:2026-11': text } });

      expect(store.getState().appFailure).toEqual({
        kind: 'corrupt',
        corruptKeys: ['phasewell:meals:2026-11'],
      });
    },
  );

  it('reports a newer version even if it has unknown keys', async () => {
    const { store } = await createTestStore({
      rawValues: { 'phasewell:formatVersion': '2', 'phasewell:sleep:2027-01': '[]' },
    });

    expect(store.getState().appFailure.kind).toBe('newerVersion');
  });

  it('reports a failed read', async () => {
    const services = await createTestServices();
    services.keyValueStorage.setMode('readFailure');
    const { store } = await launchStore(services);

    expect(store.getState().appFailure.kind).toBe('unreadable');
  });

  it('writes nothing after a failure', async () => {
    const services = await createTestServices(CORRUPT_MONTH_OPTIONS);
    const expectedValues = await readStoredValues(services);
    const { actions } = await launchStore(services);
    await actions.refreshEntitlement();
    await actions.flushWrites();

    expect(await readStoredValues(services)).toEqual(expectedValues);
  });

  it('writes nothing when billing answers before storage', async () => {
    const services = await createTestServices();
    jest.spyOn(services.keyValueStorage, 'getItems').mockReturnValue(new Promise(() => {}));
    jest.spyOn(services.keyValueStorage, 'setItem');
    const { actions } = createAppStore(services);
    actions.hydrateStore();
    await actions.refreshEntitlement();
    await actions.flushWrites();

    expect(services.keyValueStorage.setItem).not.toHaveBeenCalled();
  });

  it('keeps only the later of two stored copies of a record', async () => {
    const laterCopy = { id: 'meal', date: '2026-12-31', updatedAt: '2027-01-03T00:00:00.000Z' };
    const earlierCopy = { id: 'meal', date: '2027-01-01', updatedAt: '2027-01-02T00:00:00.000Z' };
    const { store } = await createTestStore({
      state: buildState({ meals: addRecords({}, [laterCopy, earlierCopy]) }),
    });

    expect(listRecords(store.getState().meals)).toMatchObject([laterCopy]);
  });

  it('returns 12,000 sets from storage that cannot read a value over 2 MB', async () => {
    const sets = Array.from({ length: 20 }, () => ({ id: 'x'.repeat(200) }));
    const workouts = Array.from({ length: 600 }, (_, index) => ({
      id: `workout-${index}`,
      date: addDays('2027-01-09', -2 * index),
      sets,
    }));
    const appStore = await createTestStore();
    appStore.store.setState({ workouts: addRecords({}, workouts) });
    const { store } = await relaunchStore(appStore);

    expect(listRecords(store.getState().workouts).flatMap((workout) => workout.sets)).toHaveLength(
      12_000,
    );
  });
});

describe('reportCrash', () => {
  function diagnoseStore({ store, actions }) {
    actions.reportCrash();
    return store.getState().appFailure;
  }

  it.each([
    ['phasewell:cycles', '[{"id":"a","startDate":"soon","endDate":null,"note":null}]'],
    ['phasewell:profile', '{"onboardingDone":true}'],
    ['phasewell:workouts:2026-11', '[{"id":"a","date":"2026-11-02"}]'],
    ['phasewell:journalDrafts', '{"2027-01-09":null}'],
  ])('names the malformed value at %s', async (key, text) => {
    const appStore = await createTestStore({ rawValues: { [key]: text } });

    expect(diagnoseStore(appStore)).toEqual({ kind: 'corrupt', corruptKeys: [key] });
  });

  it('names no value of six months of records', async () => {
    const appStore = await createScenarioStore('pro');

    expect(diagnoseStore(appStore)).toEqual({ kind: 'crash', corruptKeys: [] });
  });

  it('names no unfinished record, timer, reminder or queue', async () => {
    const appStore = await createTestStore({ state: buildFullState({ photos: {} }) });
    appStore.actions.startRestTimer();
    appStore.actions.updatePeriodReminder();
    await appStore.actions.enablePhotoBackup();

    expect(diagnoseStore(appStore)).toEqual({ kind: 'crash', corruptKeys: [] });
  });
});

describe('reopenApp', () => {
  it('keeps a change that was not stored before the crash', async () => {
    const { store, actions, services } = await createTestStore();
    services.keyValueStorage.setMode('diskFull');
    actions.saveProfileSettings({ weightUnit: 'lb' });
    actions.reportCrash();
    await actions.reopenApp();

    expect(store.getState().profile.weightUnit).toBe('lb');
  });
});

describe('quarantineCorruptValues', () => {
  it.each([
    ['truncated', TRUNCATED_CYCLES],
    ['malformed', JSON.stringify([{ startDate: 7 }, INTACT_CYCLE])],
  ])('keeps the intact records of a %s value', async (_description, text) => {
    const { store, actions } = await createTestStore({ rawValues: { 'phasewell:cycles': text } });
    await actions.quarantineCorruptValues();

    expect(store.getState().cycles).toEqual([INTACT_CYCLE]);
  });

  it('moves the value to a corrupt: key', async () => {
    const { actions, services } = await createTestStore(CORRUPT_MONTH_OPTIONS);
    await actions.quarantineCorruptValues();
    const entries = Object.entries(await readStoredValues(services));

    expect(entries.filter(([key]) => key.endsWith('2026-11'))).toEqual([
      [expect.stringMatching(/^corrupt:/), TRUNCATED_JSON],
    ]);
  });

  it('opens the other months', async () => {
    const { store, actions } = await createTestStore(CORRUPT_MONTH_OPTIONS);
    await actions.quarantineCorruptValues();

    expect(listRecords(store.getState().meals)).toMatchObject([{ id: 'meal' }]);
  });

  it('keeps the original value if the copy cannot be written', async () => {
    const { actions, services } = await createTestStore(CORRUPT_MONTH_OPTIONS);
    services.keyValueStorage.setMode('diskFull');

    await expect(actions.quarantineCorruptValues()).rejects.toThrow('No space left');
    expect(await readStoredValues(services)).toMatchObject(CORRUPT_MONTH_OPTIONS.rawValues);
  });
});

describe('shareRawData', () => {
  it('shares the readable values and lists the other keys', async () => {
    const rawValues = {
      ...CORRUPT_MONTH_OPTIONS.rawValues,
      'phasewell:routines': 'x'.repeat(3_000_000),
    };
    const { actions, services } = await createTestStore({ rawValues });
    await actions.shareRawData();

    expect(JSON.parse(services.exportFiles.getSharedFile().text)).toMatchObject({
      values: CORRUPT_MONTH_OPTIONS.rawValues,
      unreadableKeys: ['phasewell:routines'],
    });
  });
});

describe('importing a raw export', () => {
  async function importRawExport({ actions, services }) {
    await actions.shareRawData();
    const appStore = await createTestStore({ state: {} });
    const plan = await importText(appStore, services.exportFiles.getSharedFile().text);
    return { records: getPortableRecords(appStore), skipCounts: getSkipCounts(plan) };
  }

  it('restores every kind of record', async () => {
    const appStore = await createTestStore({ state: buildFullState() });

    expect(await importRawExport(appStore)).toEqual({
      records: getPortableRecords(appStore),
      skipCounts: {},
    });
  });

  it('reports a truncated value and restores its intact records', async () => {
    const appStore = await createTestStore({ rawValues: { 'phasewell:cycles': TRUNCATED_CYCLES } });

    expect(await importRawExport(appStore)).toMatchObject({
      records: { cycles: [INTACT_CYCLE] },
      skipCounts: { corruptValue: 1 },
    });
  });

  it('prefers a current record to its quarantined copy', async () => {
    const appStore = await createTestStore({
      state: buildState({ cycles: [{ ...INTACT_CYCLE, note: 'Edited' }] }),
      rawValues: { 'corrupt:1:phasewell:cycles': TRUNCATED_CYCLES },
    });

    expect((await importRawExport(appStore)).records.cycles).toMatchObject([{ note: 'Edited' }]);
  });

  it('refuses a newer storage version', async () => {
    const appStore = await createTestStore({ rawValues: { 'phasewell:formatVersion': '2' } });

    await expect(importRawExport(appStore)).rejects.toMatchObject({ kind: 'newerVersion' });
  });
});
