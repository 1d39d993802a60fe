import {
  extendTimer,
  pauseTimer,
  resetTimer,
  selectRestTimer,
  setTimerDuration,
  startTimer,
} from '../../domain/workouts/restTimer';

/** The timer is not a record, so these actions work at every access level. */
export function createRestTimerActions({ store, services }) {
  function updateTimer(transform) {
    store.setState((state) => ({
      restTimer: transform(selectRestTimer(state), services.clock.getNow()),
    }));
  }

  return {
    startRestTimer: () => updateTimer(startTimer),
    pauseRestTimer: () => updateTimer(pauseTimer),
    resetRestTimer: () => updateTimer(resetTimer),
    extendRestTimer: () => updateTimer(extendTimer),
    setRestDuration: (seconds, exerciseId) =>
      updateTimer((timer, now) => setTimerDuration(timer, { seconds, exerciseId }, now)),
  };
}
