import { buildCollection } from '../../../test/builders/collections';
import { buildSet, buildWorkout, SQUAT } from '../../../test/builders/workouts';
import { addDays } from '../dates';
import { formatNumber } from '../numbers';
import {
  calculateVolumeChange,
  calculateWeeklyAverages,
  listTrendResults,
  listWeeklyTotals,
} from './progress';

function listTwoWeeks(unit, ...workouts) {
  return listWeeklyTotals({
    workouts: buildCollection(...workouts),
    today: '2027-01-09',
    weekCount: 2,
    unit,
  });
}

function buildWeeks(volumes) {
  return volumes.map((volume) => ({ volume, workoutCount: volume / 100 }));
}

describe('listWeeklyTotals', () => {
  it('counts from Monday to Sunday across a year boundary', () => {
    const workouts = ['2026-12-27', '2026-12-28', '2027-01-03', '2027-01-04'].map((date) =>
      buildWorkout(date),
    );

    expect(listTwoWeeks('kg', ...workouts)).toEqual([
      { startDate: '2026-12-28', endDate: '2027-01-03', volume: 1000, workoutCount: 2 },
      { startDate: '2027-01-04', endDate: '2027-01-10', volume: 500, workoutCount: 1 },
    ]);
  });

  it('converts a 1,500 kg week to 3,307 lb', () => {
    const [, week] = listTwoWeeks('lb', buildWorkout('2027-01-05', [buildSet(SQUAT, 50, 30)]));

    expect(formatNumber(week.volume)).toBe('3,307');
  });
});

describe('calculateWeeklyAverages', () => {
  it('excludes the current week and those before the first workout', () => {
    expect(calculateWeeklyAverages(buildWeeks([0, 400, 0, 200, 100]))).toEqual({
      weekCount: 3,
      volume: 200,
      workoutCount: 2,
    });
  });

  it('returns null in the first week', () => {
    expect(calculateWeeklyAverages(buildWeeks([0, 100]))).toBeNull();
  });
});

describe('calculateVolumeChange', () => {
  it.each([
    ['an increase', [200, 300], 50],
    ['a decrease in a completed week', [200, 100, 0], -50],
    ['a decrease in the current week', [200, 100], 0],
    ['a week after an empty one', [0, 100], 0],
  ])('gives %s (%j) a change of %i%%', (_description, volumes, expectedPercentage) => {
    expect(calculateVolumeChange(buildWeeks(volumes), 1)).toBe(expectedPercentage);
  });
});

describe('listTrendResults', () => {
  function listWeights(entryCount) {
    const entries = Array.from({ length: entryCount }, (_, index) => {
      const workout = buildWorkout(addDays('2027-01-09', -index), [buildSet(SQUAT, 50 + index, 5)]);
      return { workout, sets: workout.sets };
    });
    return listTrendResults(entries, 'weight').map(({ set }) => set.weight);
  }

  it('returns one result for each workout, oldest first', () => {
    expect(listWeights(3)).toEqual([52, 51, 50]);
  });

  it('reduces 59 workouts to 30 results', () => {
    expect(listWeights(59)).toHaveLength(30);
  });

  it('keeps the best of each bucket, and the latest workout', () => {
    expect(listWeights(59).slice(-3)).toEqual([54, 52, 50]);
  });
});
