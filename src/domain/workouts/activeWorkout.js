import { MS_PER_MINUTE, toLocalTime } from '../dates';
import { listLoggedSets } from './blocks';

// The active workout is `{ id, name, note, date, startedAt, status, lastSetAt, blocks }`.

const IDLE_THRESHOLD_MS = 60 * MS_PER_MINUTE;

/** Returns the name that the user typed, or else one from the time of day. */
export function getActiveWorkoutName({ name, startedAt }) {
  if (name.trim()) {
    return name.trim();
  }
  const startTime = toLocalTime(startedAt);
  if (startTime < '12:00') {
    return 'Morning workout';
  }
  return startTime < '17:00' ? 'Afternoon workout' : 'Evening workout';
}

/** Returns the time of the last set if the workout has been idle for over an hour, or else null. */
export function proposeEndTimestamp({ startedAt, lastSetAt }, now) {
  const lastActivityAt = lastSetAt ?? startedAt;
  return now.getTime() - Date.parse(lastActivityAt) > IDLE_THRESHOLD_MS ? lastActivityAt : null;
}

export function buildFinishedWorkout(activeWorkout, endedAt) {
  const { id, date, startedAt, note, blocks } = activeWorkout;
  return {
    id,
    name: getActiveWorkoutName(activeWorkout),
    date,
    startedAt,
    // The system clock may have been set back since the start.
    endedAt: endedAt < startedAt ? startedAt : endedAt,
    status: 'finished',
    note: note.trim() || null,
    sets: listLoggedSets(blocks),
  };
}
