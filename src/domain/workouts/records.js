import { memoizeByReference } from '../memoizeByReference';
import { getExercise, isAssisted, isWeightOptional } from './exercises';
import { isWorkoutBefore, listEntriesByMonth } from './history';
import { convertWeight } from './volume';

const MAX_ESTIMATE_REPS = 20;
// 100 lb and 45.4 kg are the same weight, rounded differently.
const RECORD_TOLERANCE = 0.1;

/** Epley's formula. It overestimates long sets, so reps above MAX_ESTIMATE_REPS are ignored. */
function estimateOneRepMax(set, unit) {
  const factor = set.reps === 1 ? 1 : 1 + Math.min(set.reps, MAX_ESTIMATE_REPS) / 30;
  return convertWeight(set, unit) * factor;
}

/** `sign` is -1 where a lower value is better. */
const METRICS = {
  oneRepMax: { measure: estimateOneRepMax, sign: 1 },
  weight: { measure: convertWeight, sign: 1 },
  reps: { measure: (set) => set.reps, sign: 1 },
  assistance: { measure: convertWeight, sign: -1 },
};

export function measureSet(set, metric, unit) {
  return METRICS[metric].measure(set, unit);
}

// A result is `{ workout, set, score }`. A higher score is better, whatever the metric.

/** Ties go to more reps, and then to the earlier workout. */
function selectBetterResult(best, result) {
  const difference = result.score - best.score || result.set.reps - best.set.reps;
  if (difference !== 0) {
    return difference > 0 ? result : best;
  }
  return result.workout !== best.workout && isWorkoutBefore(result.workout, best.workout)
    ? result
    : best;
}

function computeBestResult(entries, metric) {
  const { measure, sign } = METRICS[metric];
  let best = null;
  entries.forEach(({ workout, sets }) => {
    sets.forEach((set) => {
      const result = { workout, set, score: sign * measure(set, 'kg') };
      best = best ? selectBetterResult(best, result) : result;
    });
  });
  return best;
}

const getResultCache = memoizeByReference(() => ({}));

/** Returns the best result of non-empty `entries`, cached by their reference. */
export function findBestResult(entries, metric) {
  const resultsByMetric = getResultCache(entries);
  resultsByMetric[metric] ??= computeBestResult(entries, metric);
  return resultsByMetric[metric];
}

function findRecordResult(entriesByMonth, metric) {
  return entriesByMonth
    .map((entries) => findBestResult(entries, metric))
    .reduce(selectBetterResult);
}

function listMetrics(exercise, entriesByMonth) {
  if (findRecordResult(entriesByMonth, 'weight').set.weight === 0) {
    return ['reps'];
  }
  if (isAssisted(exercise)) {
    return ['assistance', 'reps'];
  }
  return isWeightOptional(exercise) ? ['reps', 'weight'] : ['oneRepMax', 'weight'];
}

/**
 * Returns the best `{ metric, workout, set }` for each metric that suits `exercise`, its main
 * metric first. `entriesByMonth` comes from `listEntriesByMonth`.
 */
export function listExerciseRecords(exercise, entriesByMonth) {
  if (entriesByMonth.length === 0) {
    return [];
  }
  return listMetrics(exercise, entriesByMonth).map((metric) => ({
    metric,
    ...findRecordResult(entriesByMonth, metric),
  }));
}

/** Keeps the reference of each month that is wholly before `workout`, and so its cached results. */
function selectEntriesBefore(entriesByMonth, workout) {
  const isEarlier = (entry) => isWorkoutBefore(entry.workout, workout);
  return entriesByMonth
    .map((entries) => (isEarlier(entries[0]) ? entries : entries.filter(isEarlier)))
    .filter((entries) => entries.length > 0);
}

/** Returns each `{ metric, set }` of `workout` that improved on all earlier sets of its exercise. */
export function listNewRecords({ workout, workouts, customExercises }) {
  const exerciseIds = [...new Set(workout.sets.map((set) => set.exerciseId))];
  return exerciseIds.flatMap((exerciseId) => {
    const earlierEntries = selectEntriesBefore(listEntriesByMonth(workouts, exerciseId), workout);
    if (earlierEntries.length === 0) {
      return [];
    }
    const entry = { workout, sets: workout.sets.filter((set) => set.exerciseId === exerciseId) };
    const exercise = getExercise(customExercises, exerciseId);
    return listExerciseRecords(exercise, [[entry], ...earlierEntries]).filter(
      ({ metric, score }) =>
        score > findRecordResult(earlierEntries, metric).score + RECORD_TOLERANCE,
    );
  });
}
