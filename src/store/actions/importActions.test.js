import { buildCycle } from '../../../test/builders/cycles';
import { buildFullState } from '../../../test/builders/fullState';
import { buildExportText } from '../../../test/builders/importFiles';
import { buildEntry } from '../../../test/builders/journal';
import { buildMeal } from '../../../test/builders/meals';
import { buildPhoto } from '../../../test/builders/photos';
import { PRO_ENTITLEMENT, PROFILE } from '../../../test/builders/state';
import {
  buildSet,
  buildWorkout,
  CUSTOM_EXERCISE,
  ROUTINE,
  SQUAT,
} from '../../../test/builders/workouts';
import { exportText, getPortableRecords, importText } from '../../../test/drivers/dataTransfer';
import { getSkipCounts } from '../../../test/drivers/importParser';
import { createTestServices, readStoredValues } from '../../../test/drivers/services';
import { createTestStore, launchStore, relaunchStore } from '../../../test/drivers/store';
import { listRecords } from '../../domain/monthlyRecords';
import { selectAccessLevel } from '../access';

const WORKOUT = buildWorkout('2027-01-02');

let fullExportText;

beforeAll(async () => {
  fullExportText = await exportText(await createTestStore({ state: buildFullState() }));
});

async function importIntoState(state, text) {
  const appStore = await createTestStore({ state });
  const plan = await importText(appStore, text);
  return {
    ...appStore.store.getState(),
    services: appStore.services,
    plan,
    skipCounts: getSkipCounts(plan),
  };
}

describe('importing a Phasewell export', () => {
  it.each([
    ['emptyFile', ''],
    ['unknownFormat', '{"name":"other"}'],
    ['truncatedJson', buildExportText().slice(0, -20)],
    ['truncatedJson', buildExportText({ meals: null })],
    ['newerVersion', buildExportText({ version: 2, meals: [buildMeal()] })],
  ])('refuses %s and changes nothing', async (kind, text) => {
    const appStore = await createTestStore();
    const expectedValues = await readStoredValues(appStore.services);

    await expect(importText(appStore, text)).rejects.toMatchObject({ kind });
    await appStore.actions.flushWrites();
    expect(await readStoredValues(appStore.services)).toEqual(expectedValues);
  });

  it('adds nothing on the phone that exported it', async () => {
    const { plan, skipCounts } = await importIntoState(buildFullState(), fullExportText);

    expect(Object.values(plan.additions).flat()).toEqual([]);
    expect(skipCounts).toEqual({ duplicate: 8 });
  });

  it('never grants Pro', async () => {
    const text = buildExportText({ entitlement: PRO_ENTITLEMENT, meals: [buildMeal()] });

    expect(selectAccessLevel(await importIntoState(undefined, text))).toBe('lapsed');
  });

  it('ignores device-specific fields', async () => {
    const text = buildExportText({
      profile: { ...PROFILE, photoBackup: true },
      isAppLockEnabled: true,
      periodReminder: {},
      photos: [buildPhoto(1, { remoteId: 'a', uploadState: 'uploaded', uploadedMetadata: 'b' })],
    });

    expect(await importIntoState({}, text)).toMatchObject({
      profile: { photoBackup: false, onboardingDone: false, disclaimerAcceptedAt: null },
      isAppLockEnabled: false,
      periodReminder: null,
      photos: {
        '2027-01': [
          { localPath: null, remoteId: null, uploadState: 'none', uploadedMetadata: null },
        ],
      },
    });
  });

  it('applies the settings before onboarding', async () => {
    const { profile } = await importIntoState({}, fullExportText);

    expect(profile).toMatchObject({ avgCycleLength: 30, weightUnit: 'lb', remindersPeriod: true });
  });

  it('requests the permission for imported reminders', async () => {
    const { services } = await importIntoState({}, fullExportText);

    expect(await services.notifications.getPermission()).toBe('granted');
  });

  it('keeps the current settings after onboarding', async () => {
    expect((await importIntoState(undefined, fullExportText)).profile).toEqual(PROFILE);
  });

  it('reports invalid settings', async () => {
    const text = buildExportText({ profile: { ...PROFILE, avgCycleLength: 99 } });

    expect((await importIntoState({}, text)).skipCounts).toEqual({ invalidProfile: 1 });
  });

  it('finishes an active workout at its last set', async () => {
    const { workouts } = await importIntoState({}, fullExportText);

    expect(listRecords(workouts)[0]).toMatchObject({
      status: 'finished',
      endedAt: '2027-01-09T09:05:00.000Z',
      sets: [{ weight: 52.5 }],
    });
  });

  it('restamps stored and imported records, and keeps updatedAt', async () => {
    const text = buildExportText({
      cycles: [buildCycle('2027-01-08', null)],
      meals: [buildMeal({ time: '13:00', phase: 'luteal' })],
    });
    const expectedMeal = { phase: 'menstrual', updatedAt: '2027-01-01T08:00:00.000Z' };

    expect(listRecords((await importIntoState(buildFullState(), text)).meals)).toMatchObject([
      expectedMeal,
      expectedMeal,
    ]);
  });

  it.each([
    ['invalidRecord', { cycles: [null] }],
    ['invalidRecord', { cycles: [{ id: 'a', startDate: 'soon', endDate: null }] }],
    ['invalidRecord', { cycles: [buildCycle('2026-01-01', '2026-01-20')] }],
    ['invalidRecord', { exercises: [7] }],
    ['invalidRecord', { workouts: [buildWorkout('2027-01-02', [buildSet(SQUAT, 50, 0)])] }],
    ['invalidRecord', { journalEntries: [buildEntry('2027-02-30')] }],
    ['invalidRecord', { photos: [buildPhoto(2, { id: '../photo' })] }],
    ['invalidRecord', { workouts: [buildWorkout('2027-01-02', undefined, { startedAt: '1' })] }],
    ['invalidRecord', { workouts: [{ ...WORKOUT, sets: [WORKOUT.sets[0], WORKOUT.sets[0]] }] }],
    ['invalidRecord', { exercises: [{ ...CUSTOM_EXERCISE, id: 'constructor' }] }],
    [
      'invalidRecord',
      { routines: [{ ...ROUTINE, exercises: [{ exerciseId: 'toString', setCount: 1 }] }] },
    ],
    ['invalidDate', { cycles: [buildCycle('0026-12-01', '0026-12-05')] }],
    ['futureDate', { journalEntries: [buildEntry('2027-01-12')] }],
    ['overlappingPeriod', { cycles: [buildCycle('2027-01-01')] }],
    ['dateHasEntry', { journalEntries: [buildEntry('2027-01-08', { id: 'other' })] }],
    ['routineNameInUse', { routines: [{ ...ROUTINE, id: 'other' }] }],
  ])('skips one record as %s and adds the rest (%#)', async (kind, fields) => {
    const text = buildExportText({ ...fields, meals: [buildMeal({ time: '13:00' })] });
    const { plan, skipCounts } = await importIntoState(buildFullState(), text);

    expect(skipCounts).toEqual({ [kind]: 1 });
    expect(Object.values(plan.additions).flat()).toMatchObject([{ time: '13:00' }]);
  });

  it('converts a timestamp with an offset to UTC', async () => {
    const text = buildExportText({
      workouts: [
        { ...WORKOUT, startedAt: '2027-01-02T19:00+09:00', endedAt: '2027-01-02T19:45+09:00' },
      ],
    });
    const { workouts } = await importIntoState(undefined, text);

    expect(workouts['2027-01'][0].startedAt).toBe('2027-01-02T10:00:00.000Z');
  });

  it('closes an open period of an old export when later ones are stored', async () => {
    const text = buildExportText({ cycles: [buildCycle('2026-12-02', null)] });
    const { cycles, skipCounts } = await importIntoState(undefined, text);

    expect(cycles[0]).toMatchObject({ startDate: '2026-12-02', endDate: '2026-12-06' });
    expect(skipCounts).toEqual({ missingEnd: 1 });
  });

  it('redirects sets to a stored exercise of the same name', async () => {
    const exercise = { ...CUSTOM_EXERCISE, id: 'other', name: 'SLED PUSH' };
    const text = buildExportText({
      exercises: [exercise],
      workouts: [buildWorkout('2026-11-02', [buildSet(exercise, 40, 5)])],
    });
    const { customExercises, workouts } = await importIntoState(buildFullState(), text);

    expect(customExercises).toEqual([CUSTOM_EXERCISE]);
    expect(workouts['2026-11'][0].sets[0].exerciseId).toBe('custom-1');
  });

  it.each([
    ['workouts', (id) => ({ ...WORKOUT, id, note: 'n'.repeat(2000) })],
    ['exercises', (id) => ({ ...CUSTOM_EXERCISE, id, name: id, howTo: 'n'.repeat(2000) })],
  ])(
    'keeps the %s of two files small enough for Android to read',
    async (listName, buildRecord) => {
      const records = Array.from({ length: 1200 }, (_, index) => buildRecord(`record-${index}`));
      const appStore = await createTestStore();
      await importText(appStore, buildExportText({ [listName]: records.slice(0, 600) }));
      const plan = await importText(appStore, buildExportText({ [listName]: records.slice(600) }));

      expect(Object.keys(getSkipCounts(plan))).toEqual(['quotaExceeded']);
      expect((await relaunchStore(appStore)).store.getState().isHydrated).toBe(true);
    },
  );

  it('fails on a full disk, and completes when repeated', async () => {
    const appStore = await createTestStore();
    appStore.services.keyValueStorage.setMode('diskFull');
    await expect(importText(appStore, fullExportText)).rejects.toMatchObject({
      kind: 'writeFailed',
    });
    appStore.services.keyValueStorage.setMode('working');
    await importText(appStore, fullExportText);

    expect(listRecords((await relaunchStore(appStore)).store.getState().meals)).toHaveLength(1);
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8, 9])(
    'completes when repeated after only %i writes',
    async (writeCount) => {
      const expectedStore = await createTestStore({ state: {} });
      await importText(expectedStore, fullExportText);
      const services = await createTestServices({ state: {} });
      const setItem = jest.fn((key, text) =>
        setItem.mock.calls.length > writeCount
          ? Promise.reject(new Error('Interrupted'))
          : services.keyValueStorage.setItem(key, text),
      );
      const interruptedStore = await launchStore({
        ...services,
        keyValueStorage: { ...services.keyValueStorage, setItem },
      });
      await expect(importText(interruptedStore, fullExportText)).rejects.toThrow();

      const appStore = await launchStore(services);
      await importText(appStore, fullExportText);

      expect(getPortableRecords(appStore)).toEqual(getPortableRecords(expectedStore));
    },
  );

  it('reports progress whenever it has blocked the thread for 50 ms', async () => {
    const appStore = await createTestStore();
    let monotonicMs = 0;
    jest
      .spyOn(appStore.services.clock, 'getMonotonicMs')
      .mockImplementation(() => (monotonicMs += 25));
    const onProgress = jest.fn();
    await appStore.actions.prepareImport(fullExportText, { onProgress });

    expect(onProgress.mock.calls.map(([{ fraction }]) => fraction)).toEqual([
      0, 0.25, 0.5, 0.75, 1,
    ]);
  });

  it('stops checking when its signal is aborted', async () => {
    await expect(
      importText(await createTestStore(), fullExportText, { signal: AbortSignal.abort() }),
    ).rejects.toThrow('aborted');
  });
});
