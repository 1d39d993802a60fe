import { buildCollection } from '../../../test/builders/collections';
import {
  ASSISTED_DIP,
  buildSet,
  buildWorkout,
  CUSTOM_EXERCISE,
  PUSH_UP,
  SQUAT,
} from '../../../test/builders/workouts';
import { listEntriesByMonth } from './history';
import {
  findPrimaryRecord,
  listExerciseRecords,
  listNewRecords,
  measureSet,
} from './personalRecords';

function listRecordMetrics(workout, ...otherWorkouts) {
  const workouts = buildCollection(workout, ...otherWorkouts);
  return listNewRecords({ workout, workouts, customExercises: [CUSTOM_EXERCISE] }).map(
    ({ metric }) => metric,
  );
}

describe('the estimated one-rep max', () => {
  it.each([
    [60, 1, 60],
    [60, 10, 80],
    [60, 20, 100],
    [60, 200, 100],
  ])('of %d kg × %d is %d kg', (weight, reps, expected) => {
    expect(measureSet(buildSet(SQUAT, weight, reps), 'oneRepMax', 'kg')).toBeCloseTo(expected);
  });
});

describe('listNewRecords', () => {
  it.each([
    ['a heavier set', SQUAT, [50, 10], [52.5, 10], ['oneRepMax', 'weight']],
    ['more reps at one weight', SQUAT, [50, 10], [50, 11], ['oneRepMax']],
    ['a heavier single', SQUAT, [50, 10], [55, 1], ['weight']],
    ['an equal set', SQUAT, [50, 10], [50, 10], []],
    ['a lighter set in lb', SQUAT, [50, 10], [100, 10, 'lb'], []],
    ['a rounded unit conversion', SQUAT, [100, 10, 'lb'], [45.4, 10], []],
    ['more body-weight reps', PUSH_UP, [0, 10], [0, 12], ['reps']],
    ['added weight on a body-weight exercise', PUSH_UP, [0, 10], [5, 6], ['weight']],
    ['more reps of an unweighted custom exercise', CUSTOM_EXERCISE, [0, 10], [0, 12], ['reps']],
    ['less assistance', ASSISTED_DIP, [30, 8], [25, 8], ['assistance']],
    ['no assistance', ASSISTED_DIP, [5, 8], [0, 2], ['assistance']],
    ['more assistance', ASSISTED_DIP, [30, 8], [35, 8], []],
  ])(
    'reports the improved metrics of %s',
    (_description, exercise, earlierValues, values, expectedMetrics) => {
      const earlierWorkout = buildWorkout('2026-12-01', [buildSet(exercise, ...earlierValues)]);
      const workout = buildWorkout('2027-01-05', [buildSet(exercise, ...values)]);

      expect(listRecordMetrics(workout, earlierWorkout)).toEqual(expectedMetrics);
    },
  );

  it('reports none the first time an exercise is logged', () => {
    expect(listRecordMetrics(buildWorkout('2027-01-05'))).toEqual([]);
  });

  it('compares with a better set before a weaker month', () => {
    const workout = buildWorkout('2027-01-05', [buildSet(SQUAT, 60, 10)]);
    const weakerWorkout = buildWorkout('2026-12-01', [buildSet(SQUAT, 50, 10)]);
    const betterWorkout = buildWorkout('2025-03-01', [buildSet(SQUAT, 70, 10)]);

    expect(listRecordMetrics(workout, weakerWorkout, betterWorkout)).toEqual([]);
  });

  it('ignores later workouts of the same month', () => {
    const workout = buildWorkout('2027-01-05', [buildSet(SQUAT, 50, 11)]);
    const laterWorkout = buildWorkout('2027-01-07', [buildSet(SQUAT, 70, 10)]);

    expect(listRecordMetrics(workout, buildWorkout('2027-01-02'), laterWorkout)).toEqual([
      'oneRepMax',
    ]);
  });
});

describe('listExerciseRecords', () => {
  function findHeaviestRecord(...workouts) {
    const entriesByMonth = listEntriesByMonth(buildCollection(...workouts), SQUAT.id);
    return listExerciseRecords(SQUAT, entriesByMonth).find(({ metric }) => metric === 'weight');
  }

  it('dates a repeated record to its first workout', () => {
    const record = findHeaviestRecord(buildWorkout('2026-12-01'), buildWorkout('2027-01-05'));

    expect(record.workout.date).toBe('2026-12-01');
  });

  it('includes every group of the exercise in a workout', () => {
    const sets = [buildSet(SQUAT, 70, 3), buildSet(PUSH_UP, 0, 10), buildSet(SQUAT, 50, 10)];

    expect(findHeaviestRecord(buildWorkout('2027-01-05', sets)).set.weight).toBe(70);
  });
});

describe('findPrimaryRecord', () => {
  it('selects the heaviest set over a higher estimate', () => {
    const sets = [buildSet(SQUAT, 50, 12), buildSet(SQUAT, 55, 1)];
    const workouts = buildCollection(buildWorkout('2027-01-05', sets));

    expect(findPrimaryRecord(SQUAT, listEntriesByMonth(workouts, SQUAT.id)).set.weight).toBe(55);
  });

  it('returns null for an exercise without sets', () => {
    expect(findPrimaryRecord(SQUAT, [])).toBeNull();
  });
});
