import { buildCollection } from '../../../test/builders/collections';
import { buildCycle } from '../../../test/builders/cycles';
import { buildFullState } from '../../../test/builders/fullState';
import { buildEntry } from '../../../test/builders/journal';
import { buildMeals } from '../../../test/builders/meals';
import { buildPhotos } from '../../../test/builders/photos';
import { EXPIRED_ENTITLEMENT } from '../../../test/builders/state';
import { buildSet, buildWorkout, CUSTOM_EXERCISE, SQUAT } from '../../../test/builders/workouts';
import { exportText, getPortableRecords, importText } from '../../../test/drivers/dataTransfer';
import { createScenarioStore } from '../../../test/drivers/scenarioStore';
import { createTestStore, relaunchStore } from '../../../test/drivers/store';

async function exportState(state) {
  return JSON.parse(await exportText(await createTestStore({ state })));
}

describe('shareExport', () => {
  it('has only the documented fields', async () => {
    expect(Object.keys(await exportState(buildFullState()))).toEqual([
      'format',
      'version',
      'exportedAt',
      'notice',
      'profile',
      'cycles',
      'exercises',
      'routines',
      'workouts',
      'meals',
      'journalEntries',
      'photos',
    ]);
  });

  it('omits the recovery code', async () => {
    const appStore = await createTestStore({ state: buildFullState({ photos: {} }) });
    await appStore.actions.enablePhotoBackup();

    expect(await exportText(appStore)).not.toContain(await appStore.actions.loadRecoveryCode());
  });

  it('names every exercise that a set or a routine refers to', async () => {
    expect((await exportState(buildFullState())).exercises).toMatchObject([
      { name: 'Sled push', isCustom: true },
      { name: 'Back squat', isCustom: false },
      { name: 'Bench press', isCustom: false },
    ]);
  });

  it('includes the logged sets of the active workout', async () => {
    expect((await exportState(buildFullState())).workouts[1]).toMatchObject({
      status: 'active',
      endedAt: null,
      phase: 'follicular',
      sets: [{ sessionId: 'workout-active', order: 0, weight: 52.5, reps: 8, unit: 'kg' }],
    });
  });

  it('works for a lapsed subscriber', async () => {
    const { meals } = await exportState(buildFullState({ entitlement: EXPIRED_ENTITLEMENT }));

    expect(meals).toMatchObject([{ name: 'Chicken wrap', calories: 370 }]);
  });

  it('opens the recovery screen for a record that cannot be exported', async () => {
    const rawValues = { 'phasewell:workouts:2020-01': '[{"id":"a"}]' };
    const { store, actions } = await createTestStore({ rawValues });
    await expect(actions.shareExport()).rejects.toThrow();

    expect(store.getState().appFailure.corruptKeys).toEqual(['phasewell:workouts:2020-01']);
  });

  it('reports a file that cannot be written', async () => {
    const { actions, services } = await createTestStore();
    jest.spyOn(services.exportFiles, 'shareJson').mockRejectedValue(new Error('ENOSPC'));

    await expect(actions.shareExport()).rejects.toMatchObject({ kind: 'exportFailed' });
  });
});

describe('export, Delete all data, then import', () => {
  async function runRoundTrip(appStore) {
    const text = await exportText(appStore);
    await appStore.actions.deleteAllData();
    await importText(appStore, text);
    return getPortableRecords(await relaunchStore(appStore));
  }

  it('restores ten years of records', async () => {
    const appStore = await createScenarioStore('proTenYears');
    const expectedRecords = getPortableRecords(appStore);

    expect(await runRoundTrip(appStore)).toEqual(expectedRecords);
  });

  it.each(
    Object.entries({
      'dates ahead of today after westward travel': {
        cycles: [buildCycle('2026-12-12'), buildCycle('2027-01-10', null)],
        workouts: buildCollection(buildWorkout('2027-01-10')),
        meals: buildMeals({ date: '2027-01-11' }),
        journalEntries: buildCollection(buildEntry('2027-01-10')),
        photos: buildPhotos({ takenAt: '2027-01-10' }),
      },
      'the longest texts': {
        cycles: [{ ...buildCycle('2026-12-30'), note: 'é'.repeat(1000) }],
        customExercises: [{ ...CUSTOM_EXERCISE, name: 'n'.repeat(80), howTo: '#'.repeat(2000) }],
        workouts: buildCollection(
          buildWorkout('2027-01-05', undefined, { name: '"'.repeat(80), note: '\\'.repeat(2000) }),
        ),
        meals: buildMeals({ name: '食'.repeat(80) }),
        journalEntries: buildCollection(
          buildEntry('2027-01-08', {
            text: '🙂'.repeat(2500),
            promptAnswer: 'a'.repeat(1000),
            moodTags: ['t'.repeat(24)],
          }),
        ),
        photos: buildPhotos({ album: 'a'.repeat(40), note: 'n'.repeat(500) }),
      },
      'the largest computed calories, and overridden ones': {
        meals: buildMeals(
          { proteinG: 500, carbsG: 500, fatG: 500, calories: 8500 },
          { time: '13:00', calories: 0, caloriesOverridden: true },
        ),
      },
      'unrounded imported weights': {
        workouts: buildCollection(
          buildWorkout('2027-01-05', [buildSet(SQUAT, 20.41165665, 1), buildSet(SQUAT, 1000, 200)]),
        ),
      },
      'an archived exercise': { customExercises: [{ ...CUSTOM_EXERCISE, isArchived: true }] },
      'sets whose exercise was quarantined': { customExercises: [] },
      'a period left open for months': { cycles: [buildCycle('2026-06-01', null)] },
      'adjacent periods': { cycles: [buildCycle('2026-12-01'), buildCycle('2026-12-06')] },
    }),
  )('restores %s', async (_description, overrides) => {
    const state = buildFullState({ activeWorkout: null, ...overrides });
    const appStore = await createTestStore({ state });
    const expectedRecords = getPortableRecords(appStore);

    expect(await runRoundTrip(appStore)).toEqual(expectedRecords);
  });
});
