import { buildCycle } from '../../../test/builders/cycles';
import { buildDripCsv, buildStrongCsv } from '../../../test/builders/importFiles';
import { buildState } from '../../../test/builders/state';
import { SQUAT } from '../../../test/builders/workouts';
import { importText } from '../../../test/drivers/dataTransfer';
import { getSkipCounts, readFixture } from '../../../test/drivers/importParser';
import { createProStore, createTestStore } from '../../../test/drivers/store';
import { listRecords } from '../../domain/monthlyRecords';

function listWorkouts({ store }) {
  return listRecords(store.getState().workouts);
}

describe('importing periods', () => {
  async function importDays(cycles, dates) {
    const appStore = await createTestStore({ state: buildState({ cycles }) });
    const plan = await importText(appStore, buildDripCsv(...dates.map((date) => ({ date }))));
    const ranges = appStore.store
      .getState()
      .cycles.map(({ startDate, endDate }) => `${startDate}/${endDate}`);
    return { ranges, skipCounts: getSkipCounts(plan) };
  }

  it('adds history before an open stored period, for a free user', async () => {
    expect(
      await importDays([buildCycle('2027-01-07', null)], ['2026-12-10', '2026-12-11']),
    ).toEqual({ ranges: ['2026-12-10/2026-12-11', '2027-01-07/null'], skipCounts: {} });
  });

  it('leaves an open stored period open, and reports a later one', async () => {
    expect(await importDays([buildCycle('2026-12-01', null)], ['2026-12-29'])).toEqual({
      ranges: ['2026-12-01/null'],
      skipCounts: { afterOpenPeriod: 1 },
    });
  });

  it('adds an open period after a closed one', async () => {
    expect(await importDays([buildCycle('2026-12-10')], ['2027-01-08', '2027-01-09'])).toEqual({
      ranges: ['2026-12-10/2026-12-14', '2027-01-08/null'],
      skipCounts: {},
    });
  });

  it('skips an open period that overlaps a stored one', async () => {
    expect(
      await importDays([buildCycle('2027-01-09', null)], ['2027-01-08', '2027-01-09']),
    ).toEqual({ ranges: ['2027-01-09/null'], skipCounts: { overlappingPeriod: 1 } });
  });

  it('recognizes an open stored period by its start', async () => {
    expect(
      await importDays([buildCycle('2027-01-05', null)], ['2027-01-05', '2027-01-06']),
    ).toEqual({ ranges: ['2027-01-05/null'], skipCounts: { duplicate: 1 } });
  });
});

describe('importing workouts', () => {
  it('needs Pro', async () => {
    const appStore = await createTestStore();

    await expect(importText(appStore, buildStrongCsv({}))).rejects.toMatchObject({
      kind: 'proRequired',
    });
    expect(listWorkouts(appStore)).toEqual([]);
  });

  it('maps a common name to the library and stamps the phase', async () => {
    const appStore = await createProStore();
    await importText(
      appStore,
      buildStrongCsv({ Date: '2026-12-31 18:00:00', 'Exercise Name': 'Squat (Barbell)' }),
    );

    expect(listWorkouts(appStore)).toMatchObject([
      { phase: 'menstrual', sets: [{ exerciseId: SQUAT.id, order: 0, reps: 8, weight: 50 }] },
    ]);
  });

  it('creates one custom exercise for the spellings of an unknown name', async () => {
    const appStore = await createProStore();
    await importText(
      appStore,
      buildStrongCsv({ 'Exercise Name': 'Tyre flip' }, { 'Exercise Name': 'TYREFLIP' }),
    );

    expect(appStore.store.getState().customExercises).toMatchObject([
      { name: 'Tyre flip', isCustom: true },
    ]);
  });

  it('uses the unit that she chose', async () => {
    const appStore = await createProStore();
    await importText(appStore, readFixture('strong-unstated-unit.csv'), { weightUnit: 'lb' });

    expect(listWorkouts(appStore)[0].sets[0].unit).toBe('lb');
  });

  it('adds two equal workouts at different times of one day', async () => {
    const appStore = await createProStore();
    await importText(appStore, buildStrongCsv({ Date: '2026-03-02 07:00:00' }, {}));

    expect(listWorkouts(appStore)).toHaveLength(2);
  });

  it.each([
    ['was renamed in the other app', { 'Workout Name': 'Lower body' }],
    ['starts in the same minute', { Date: '2026-03-02 18:00:42' }],
  ])('recognizes a stored workout that %s', async (_description, cells) => {
    const appStore = await createProStore();
    await importText(appStore, buildStrongCsv({}));
    await importText(appStore, buildStrongCsv(cells));

    expect(listWorkouts(appStore)).toHaveLength(1);
  });

  it('adds two workouts of one file that differ only in their titles', async () => {
    const appStore = await createProStore();
    await importText(appStore, buildStrongCsv({}, { 'Workout Name': 'Arms' }));

    expect(listWorkouts(appStore)).toHaveLength(2);
  });

  it('distinguishes workouts without a start time by their titles', async () => {
    const appStore = await createProStore();
    await importText(appStore, buildStrongCsv({ Date: '2026-03-02' }));
    await importText(appStore, buildStrongCsv({ Date: '2026-03-02', 'Workout Name': 'Arms' }));

    expect(listWorkouts(appStore)).toHaveLength(2);
  });

  it('adds nothing in another time zone, even one that skips the start time', async () => {
    const text = buildStrongCsv({ Date: '2026-03-08 02:30:00' });
    setTimeZone('Asia/Tokyo');
    const appStore = await createProStore();
    await importText(appStore, text);
    setTimeZone('America/New_York');
    await importText(appStore, text);

    expect(listWorkouts(appStore)).toHaveLength(1);
  });

  it('adds nothing after the workout and its exercise were renamed', async () => {
    const text = buildStrongCsv({ 'Exercise Name': 'Tyre flip' });
    const appStore = await createProStore();
    const { store, actions } = appStore;
    await importText(appStore, text);
    actions.saveWorkout({ ...listWorkouts(appStore)[0], name: 'Renamed' });
    actions.saveCustomExercise({ ...store.getState().customExercises[0], name: 'Flip' });

    expect(Object.values((await importText(appStore, text)).additions).flat()).toEqual([]);
  });
});

describe('importing a file twice', () => {
  it.each([
    'clue.cluedata',
    'clue-measurements.json',
    'flo.json',
    'drip.csv',
    'strong-header-unit.csv',
    'hevy-kg.csv',
  ])('adds the records of %s only once', async (fileName) => {
    const appStore = await createProStore();
    const firstPlan = await importText(appStore, readFixture(fileName));
    const secondPlan = await importText(appStore, readFixture(fileName));

    expect(Object.values(firstPlan.additions).flat()).not.toEqual([]);
    expect(Object.values(secondPlan.additions).flat()).toEqual([]);
  });
});
