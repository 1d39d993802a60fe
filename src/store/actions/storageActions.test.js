import { buildState } from '../../../test/builders';
import {
  createTestServices,
  createTestStore,
  launchStore,
  readStoredValues,
  relaunchStore,
} from '../../../test/testStore';
import { addDays } from '../../domain/dates';
import { addRecords, listRecords } from '../../domain/monthlyRecords';
import { createAppStore } from '../createAppStore';

const TRUNCATED_JSON = '[{"id":"5d0c';
const corruptMonthOptions = {
  state: buildState({ meals: { '2027-01': [{ id: 'meal', date: '2027-01-02' }] } }),
  rawValues: { 'phasewell:meals:2026-11': TRUNCATED_JSON },
};

describe('hydrateStore', () => {
  it.each([TRUNCATED_JSON, 'null', '{}', '[null]', ''])(
    'reports the month value %p as corrupt',
    async (text) => {
      const { store } = await createTestStore({ rawValues: { 'phasewell:meals:2026-11': text } });

      expect(store.getState().hydrationFailure).toEqual({
        kind: 'corrupt',
        corruptKeys: ['phasewell:meals:2026-11'],
      });
    },
  );

  it('reports a newer version even if it has unknown keys', async () => {
    const { store } = await createTestStore({
      rawValues: { 'phasewell:formatVersion': '2', 'phasewell:sleep:2027-01': '[]' },
    });

    expect(store.getState().hydrationFailure.kind).toBe('newerVersion');
  });

  it('reports a failed read', async () => {
    const services = await createTestServices();
    services.keyValueStorage.setMode('readFailure');
    const { store } = await launchStore(services);

    expect(store.getState().hydrationFailure.kind).toBe('unreadable');
  });

  it('writes nothing after a failure', async () => {
    const services = await createTestServices(corruptMonthOptions);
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

describe('quarantineCorruptValues', () => {
  it('moves the value to a corrupt: key', async () => {
    const { actions, services } = await createTestStore(corruptMonthOptions);
    await actions.quarantineCorruptValues();
    const entries = Object.entries(await readStoredValues(services));

    expect(entries.filter(([key]) => key.endsWith('2026-11'))).toEqual([
      [expect.stringMatching(/^corrupt:/), TRUNCATED_JSON],
    ]);
  });

  it('opens the other months', async () => {
    const { store, actions } = await createTestStore(corruptMonthOptions);
    await actions.quarantineCorruptValues();

    expect(listRecords(store.getState().meals)).toMatchObject([{ id: 'meal' }]);
  });

  it('keeps the original value if the copy cannot be written', async () => {
    const { actions, services } = await createTestStore(corruptMonthOptions);
    services.keyValueStorage.setMode('diskFull');

    await expect(actions.quarantineCorruptValues()).rejects.toThrow('No space left');
    expect(await readStoredValues(services)).toMatchObject(corruptMonthOptions.rawValues);
  });
});

describe('shareRawData', () => {
  it('shares the readable values and lists the other keys', async () => {
    const rawValues = {
      ...corruptMonthOptions.rawValues,
      'phasewell:routines': 'x'.repeat(3_000_000),
    };
    const { actions, services } = await createTestStore({ rawValues });
    await actions.shareRawData();

    expect(JSON.parse(services.exportFiles.getSharedFile().text)).toMatchObject({
      values: corruptMonthOptions.rawValues,
      unreadableKeys: ['phasewell:routines'],
    });
  });
});
