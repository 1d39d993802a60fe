import { randomUUID } from 'node:crypto';
import { buildCollection } from '../../../test/builders/collections';
import { PROFILE } from '../../../test/builders/state';
import { BENCH_PRESS, buildSet, buildWorkout, SQUAT } from '../../../test/builders/workouts';
import {
  appendBlocks,
  convertWorkoutToBlocks,
  listLoggedSets,
  listUnloggedExerciseIds,
  logTypedRows,
  setBlockUnit,
  updateRow,
} from './blocks';
import { buildTemplate } from './routines';

const SPLIT_WORKOUT = buildWorkout('2027-01-05', [
  buildSet(SQUAT, 60, 5),
  buildSet(SQUAT, 60, 4),
  buildSet(BENCH_PRESS, 6.80388555, 12),
  buildSet(SQUAT, 95, 12, 'lb'),
]);

function createBlocks(exercises, ...pastWorkouts) {
  return appendBlocks([], exercises, {
    workout: buildWorkout('2027-01-09'),
    workouts: buildCollection(...pastWorkouts),
    profile: PROFILE,
    createUuid: randomUUID,
  });
}

function createTypedBlock(changes) {
  const [block] = createBlocks([{ exerciseId: SQUAT.id }], SPLIT_WORKOUT);
  return updateRow(block, block.rows[0].id, changes);
}

describe('appendBlocks', () => {
  it('gives an exercise without history one empty row in the profile unit', () => {
    expect(createBlocks([{ exerciseId: SQUAT.id }])[0].rows).toMatchObject([
      { weight: '', reps: '', unit: 'kg', isLogged: false },
    ]);
  });

  it('takes the previous sets from the latest earlier workout that has the exercise', () => {
    const [block] = createBlocks(
      [{ exerciseId: SQUAT.id }],
      buildWorkout('2026-10-01', [buildSet(SQUAT, 40, 10)]),
      buildWorkout('2026-11-01', [buildSet(SQUAT, 45, 10)]),
      buildWorkout('2027-01-02', [buildSet(BENCH_PRESS, 30, 8)]),
      buildWorkout('2027-01-12', [buildSet(SQUAT, 50, 10)]),
    );

    expect(block.previousSets).toEqual([{ weight: 45, reps: 10, unit: 'kg' }]);
  });

  it.each([
    ['the profile unit if it changed after', '2027-01-07T12:00:00.000Z', 'lb'],
    ['the previous unit if the profile unit changed before', '2027-01-03T12:00:00.000Z', 'kg'],
  ])('uses %s the previous workout', (_description, weightUnitChangedAt, expectedUnit) => {
    const [block] = appendBlocks([], [{ exerciseId: SQUAT.id }], {
      workout: buildWorkout('2027-01-09'),
      workouts: buildCollection(buildWorkout('2027-01-05', [buildSet(SQUAT, 50, 10, 'kg')])),
      profile: { ...PROFILE, weightUnit: 'lb', weightUnitChangedAt },
      createUuid: randomUUID,
    });

    expect(block).toMatchObject({ unit: expectedUnit, rows: [{ unit: expectedUnit }] });
  });

  it('matches the second block of an exercise to its second group last time', () => {
    const blocks = createBlocks(buildTemplate(SPLIT_WORKOUT).exercises, SPLIT_WORKOUT);

    expect(blocks[2]).toMatchObject({ previousSets: [{ weight: 95 }], rows: [{ unit: 'lb' }] });
  });
});

describe('convertWorkoutToBlocks', () => {
  it('round-trips ids, order, units and unrounded weights', () => {
    expect(listLoggedSets(convertWorkoutToBlocks(SPLIT_WORKOUT, {}))).toEqual(SPLIT_WORKOUT.sets);
  });
});

describe('unlogged rows', () => {
  it('counts a typed row and ignores an empty one', () => {
    expect(listUnloggedExerciseIds([createTypedBlock({ weight: '62,5' })])).toEqual([SQUAT.id]);
  });

  it('logs a typed row with the placeholder of its empty field', () => {
    const blocks = logTypedRows([createTypedBlock({ weight: '62,5' })], []);

    expect(listLoggedSets(blocks)).toMatchObject([{ weight: 62.5, reps: 5 }]);
  });
});

describe('setBlockUnit', () => {
  it.each([
    [false, ['kg', 'lb']],
    [true, ['lb', 'lb']],
  ])('with includesLoggedRows %s gives units %j', (includesLoggedRows, expectedUnits) => {
    const block = createTypedBlock({ weight: '60', reps: '5', isLogged: true });
    const { rows } = setBlockUnit(block, 'lb', { includesLoggedRows });

    expect(rows.map(({ unit }) => unit)).toEqual(expectedUnits);
  });
});
