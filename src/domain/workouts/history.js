import { compareChronologically, getMonth } from '../dates';
import { memoizeByReference } from '../memoizeByReference';
import { listMonths } from '../monthlyRecords';
import { groupSets } from './workout';

// An entry is `{ workout, sets }`: all sets of one exercise in one workout.

function compareWorkouts(first, second) {
  return (
    compareChronologically(first.date, second.date) ||
    compareChronologically(first.startedAt, second.startedAt)
  );
}

export function isWorkoutBefore(workout, otherWorkout) {
  return compareWorkouts(workout, otherWorkout) < 0;
}

const sortNewestFirst = memoizeByReference((monthWorkouts) =>
  [...monthWorkouts].sort(compareWorkouts).reverse(),
);

/** Returns every workout, the latest start first. */
export const listWorkouts = memoizeByReference((workouts) =>
  [].concat(...listMonths(workouts).map((month) => sortNewestFirst(workouts[month]))),
);

/** Maps each exercise id of one month to its entries, newest first. */
const indexMonth = memoizeByReference((monthWorkouts) => {
  const entriesByExerciseId = new Map();
  for (const workout of sortNewestFirst(monthWorkouts)) {
    for (const { exerciseId, sets } of groupSets(workout.sets)) {
      const entries = entriesByExerciseId.get(exerciseId);
      if (!entries) {
        entriesByExerciseId.set(exerciseId, [{ workout, sets }]);
      } else if (entries.at(-1).workout === workout) {
        entries.push({ workout, sets: entries.pop().sets.concat(sets) });
      } else {
        entries.push({ workout, sets });
      }
    }
  }
  return entriesByExerciseId;
});

/** Returns one array of entries for each month in which the exercise occurs, newest first. */
export function listEntriesByMonth(workouts, exerciseId) {
  return listMonths(workouts)
    .map((month) => indexMonth(workouts[month]).get(exerciseId))
    .filter(Boolean);
}

/**
 * Yields what `listEntriesByMonth` returns, limited to the workouts before `workout`. A month is
 * read only when it is reached, and keeps its reference if it is wholly before `workout`.
 */
export function* iterateEarlierEntries({ workouts, workout, exerciseId }) {
  const isEarlier = (entry) => isWorkoutBefore(entry.workout, workout);
  const lastMonth = getMonth(workout.date);
  for (const month of listMonths(workouts)) {
    const entries = month <= lastMonth && indexMonth(workouts[month]).get(exerciseId);
    if (entries && isEarlier(entries.at(-1))) {
      yield isEarlier(entries[0]) ? entries : entries.filter(isEarlier);
    }
  }
}

/** Returns the exercise ids of the latest `monthCount` months with workouts, most recent first. */
export function listLoggedExerciseIds(workouts, monthCount = Infinity) {
  const months = listMonths(workouts).slice(0, monthCount);
  return [...new Set(months.flatMap((month) => [...indexMonth(workouts[month]).keys()]))];
}

/** Returns the last workout before `workout` that has the exercise, or undefined. */
export function findPreviousWorkout({ workouts, workout, exerciseId }) {
  const [latestEntries] = iterateEarlierEntries({ workouts, workout, exerciseId });
  return latestEntries?.[0].workout;
}

/**
 * Returns the `{ reps, weight, unit }` of the exercise in the last workout before `workout`. If it
 * had several groups of sets there, `groupIndex` selects one.
 */
export function findPreviousSets({ workouts, workout, exerciseId, groupIndex }) {
  const previousWorkout = findPreviousWorkout({ workouts, workout, exerciseId });
  if (!previousWorkout) {
    return [];
  }
  const groups = groupSets(previousWorkout.sets).filter((group) => group.exerciseId === exerciseId);
  const { sets } = groups[groupIndex] ?? groups.at(-1);
  return sets.map(({ reps, weight, unit }) => ({ reps, weight, unit }));
}

export function isExerciseReferenced({ workouts, activeWorkout, routines }, exerciseId) {
  const references = [
    ...(activeWorkout?.blocks ?? []),
    ...routines.flatMap((routine) => routine.exercises),
  ];
  return (
    references.some((reference) => reference.exerciseId === exerciseId) ||
    listEntriesByMonth(workouts, exerciseId).length > 0
  );
}
