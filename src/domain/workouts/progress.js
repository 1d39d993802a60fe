import { addDays, DAYS_PER_WEEK, getWeekStart } from '../dates';
import { memoizeByReference } from '../memoizeByReference';
import { listRecordsBetween } from '../monthlyRecords';
import { calculateMean, calculateSum } from '../numbers';
import { findBestResult } from './personalRecords';
import { calculateVolume } from './volume';

const MAX_TREND_POINT_COUNT = 30;

/** Returns `{ kg, lb }`. */
export const getWorkoutVolumes = memoizeByReference(({ sets }) => ({
  kg: calculateVolume(sets, 'kg'),
  lb: calculateVolume(sets, 'lb'),
}));

/** Returns the totals of `weekCount` Monday-to-Sunday weeks, ending with the week of `today`. */
export function listWeeklyTotals({ workouts, today, weekCount, unit }) {
  const firstDate = addDays(getWeekStart(today), (1 - weekCount) * DAYS_PER_WEEK);
  const rangeWorkouts = listRecordsBetween(workouts, firstDate, addDays(today, DAYS_PER_WEEK));
  return Array.from({ length: weekCount }, (_, index) => {
    const startDate = addDays(firstDate, index * DAYS_PER_WEEK);
    const endDate = addDays(startDate, DAYS_PER_WEEK - 1);
    const volumes = rangeWorkouts
      .filter(({ date }) => date >= startDate && date <= endDate)
      .map((workout) => getWorkoutVolumes(workout)[unit]);
    return { startDate, endDate, volume: calculateSum(volumes), workoutCount: volumes.length };
  });
}

/** Averages the completed `weeks` from the first with a workout. Returns null if there is none. */
export function calculateWeeklyAverages(weeks) {
  const completedWeeks = weeks.slice(0, -1);
  const firstIndex = completedWeeks.findIndex(({ workoutCount }) => workoutCount > 0);
  if (firstIndex === -1) {
    return null;
  }
  const countedWeeks = completedWeeks.slice(firstIndex);
  return {
    weekCount: countedWeeks.length,
    volume: calculateMean(countedWeeks.map(({ volume }) => volume)),
    workoutCount: calculateMean(countedWeeks.map(({ workoutCount }) => workoutCount)),
  };
}

/**
 * Returns the whole percentage by which the week at `index` differs from the one before. It is 0
 * without an earlier volume, and for a decrease in the last week, which is not over yet.
 */
export function calculateVolumeChange(weeks, index) {
  const previousVolume = weeks[index - 1]?.volume;
  if (!previousVolume) {
    return 0;
  }
  const percentage = Math.round((weeks[index].volume / previousVolume - 1) * 100);
  return index === weeks.length - 1 ? Math.max(0, percentage) : percentage;
}

/**
 * Returns the best `{ workout, set }` of each of `entries`, oldest first. Above
 * MAX_TREND_POINT_COUNT entries, each result but the latest is the best of several in a row.
 */
export function listTrendResults([latestEntry, ...earlierEntries], metric) {
  const bucketSize = Math.ceil(earlierEntries.length / (MAX_TREND_POINT_COUNT - 1));
  const results = [findBestResult([latestEntry], metric)];
  for (let index = 0; index < earlierEntries.length; index += bucketSize) {
    results.unshift(findBestResult(earlierEntries.slice(index, index + bucketSize), metric));
  }
  return results;
}
