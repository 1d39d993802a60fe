import { formatSeconds } from '../../domain/workouts/workoutFormats';
import { useClockValue } from '../../hooks/useClockValue';

/** The running time since `startedAt`, as a string for use inside an AppText. */
export function ElapsedTime({ startedAt }) {
  const elapsedSeconds = useClockValue((now) =>
    Math.floor((now.getTime() - Date.parse(startedAt)) / 1000),
  );
  return formatSeconds(Math.max(0, elapsedSeconds));
}
