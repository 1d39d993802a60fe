import { memoizeByReference } from '../memoizeByReference';
import { getExercise, isAssisted, isWeightOptional } from './exercises';
import { isWorkoutBefore, iterateEarlierEntries } from './history';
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
      const score = sign * measure(set, 'kg');
      if (!best || score > best.score) {
        best = { workout, set, score };
      } else if (score === best.score) {
        best = selectBetterResult(best, { workout, set, score });
      }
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
  if (entriesByMonth.every((entries) => findBestResult(entries, 'weight').set.weight === 0)) {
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

/** Returns the one record that a list shows: a lifted result, not an estimate. Null without sets. */
export function findPrimaryRecord(exercise, entriesByMonth) {
  if (entriesByMonth.length === 0) {
    return null;
  }
  const metric = listMetrics(exercise, entriesByMonth).find((name) => name !== 'oneRepMax');
  return { metric, ...findRecordResult(entriesByMonth, metric) };
}

/** Stops at the first month with a result as good, so only a new record reads the whole history. */
function isImprovement({ metric, score }, entriesByMonth) {
  for (const entries of entriesByMonth) {
    if (score <= findBestResult(entries, metric).score + RECORD_TOLERANCE) {
      return false;
    }
  }
  return true;
}

function listNewExerciseRecords({ workout, workouts, customExercises }, exerciseId) {
  const query = { workouts, workout, exerciseId };
  const entries = [{ workout, sets: workout.sets.filter((set) => set.exerciseId === exerciseId) }];
  const improvements = Object.keys(METRICS)
    .map((metric) => ({ metric, ...computeBestResult(entries, metric) }))
    .filter((result) => isImprovement(result, iterateEarlierEntries(query)));
  const earlierEntries = improvements.length > 0 ? [...iterateEarlierEntries(query)] : [];
  if (earlierEntries.length === 0) {
    return [];
  }
  const exercise = getExercise(customExercises, exerciseId);
  return listMetrics(exercise, [entries, ...earlierEntries]).flatMap((metric) =>
    improvements.filter((result) => result.metric === metric),
  );
}

/** Returns each `{ metric, set }` of `workout` that improved on all earlier sets of its exercise. */
export function listNewRecords({ workout, workouts, customExercises }) {
  const exerciseIds = [...new Set(workout.sets.map((set) => set.exerciseId))];
  return exerciseIds.flatMap((exerciseId) =>
    listNewExerciseRecords({ workout, workouts, customExercises }, exerciseId),
  );
}
