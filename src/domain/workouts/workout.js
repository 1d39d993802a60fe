import { MS_PER_MINUTE, toInstant, toLocalTime } from '../dates';

/** Splits `sets` into `{ exerciseId, sets }` groups of consecutive sets of one exercise. */
export function groupSets(sets) {
  const groups = [];
  let startIndex = 0;
  sets.forEach(({ exerciseId }, index) => {
    if (sets[index + 1]?.exerciseId !== exerciseId) {
      groups.push({ exerciseId, sets: sets.slice(startIndex, index + 1) });
      startIndex = index + 1;
    }
  });
  return groups;
}

/** Returns 0 only if the duration is unknown, as in some imported workouts. */
export function getDurationMinutes({ startedAt, endedAt }) {
  const durationMs = Date.parse(endedAt) - Date.parse(startedAt);
  return durationMs > 0 ? Math.max(1, Math.round(durationMs / MS_PER_MINUTE)) : 0;
}

/** Applies the values of `workoutDetailsSchema`. An unchanged start or duration stays exact. */
export function applyWorkoutDetails(workout, { name, note, date, startTime, durationMinutes }) {
  const hasSameStart = date === workout.date && startTime === toLocalTime(workout.startedAt);
  const start = hasSameStart ? new Date(workout.startedAt) : toInstant(date, startTime);
  const durationMs =
    durationMinutes === getDurationMinutes(workout)
      ? Date.parse(workout.endedAt) - Date.parse(workout.startedAt)
      : durationMinutes * MS_PER_MINUTE;
  return {
    ...workout,
    name,
    note: note || null,
    date,
    startedAt: start.toISOString(),
    endedAt: new Date(start.getTime() + durationMs).toISOString(),
  };
}
