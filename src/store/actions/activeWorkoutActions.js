import { toLocalDate } from '../../domain/dates';
import { saveRecord } from '../../domain/monthlyRecords';
import { RuleError } from '../../domain/RuleError';
import { buildFinishedWorkout } from '../../domain/workouts/activeWorkout';
import { appendBlocks, logTypedRows } from '../../domain/workouts/blocks';
import { resetTimer, restartTimer, selectRestTimer } from '../../domain/workouts/restTimer';
import { workoutSchema } from '../../domain/workouts/schemas';
import { assertProAccess } from '../access';
import { stampRecord } from '../phaseStamping';

export function createActiveWorkoutActions(context) {
  const { store, services } = context;
  const { clock, crypto } = services;

  /** Starts an empty workout, or one from a routine or the result of `buildTemplate`. */
  function startWorkout({ name, exercises } = { name: '', exercises: [] }) {
    assertProAccess(context);
    const { activeWorkout, workouts, profile } = store.getState();
    if (activeWorkout) {
      throw new RuleError('workoutActive', 'Finish or discard your current workout first.');
    }
    const now = clock.getNow();
    const workout = {
      id: crypto.createUuid(),
      name,
      note: '',
      date: toLocalDate(now),
      startedAt: now.toISOString(),
      status: 'active',
      lastSetAt: null,
    };
    const blocks = appendBlocks([], exercises, {
      workout,
      workouts,
      profile,
      createUuid: crypto.createUuid,
    });
    store.setState({ activeWorkout: { ...workout, blocks } });
  }

  /** Merges `getChanges(activeWorkout)`. Rows may hold invalid text; Finish validates the sets. */
  function updateActiveWorkout(getChanges) {
    assertProAccess(context);
    const { activeWorkout } = store.getState();
    if (!activeWorkout) {
      throw new RuleError('noActiveWorkout', 'This workout has already ended.');
    }
    store.setState({ activeWorkout: { ...activeWorkout, ...getChanges(activeWorkout) } });
  }

  /** Records the time of a set that has just been logged, and restarts the rest timer. */
  function startRestAfterSet(exerciseId) {
    const now = clock.getNow();
    updateActiveWorkout(() => ({ lastSetAt: now.toISOString() }));
    store.setState((state) => ({
      restTimer: restartTimer(selectRestTimer(state), now, exerciseId),
    }));
  }

  function buildEndedState() {
    const { restTimer } = store.getState();
    return { activeWorkout: null, restTimer: restTimer && resetTimer(restTimer) };
  }

  /** Works at every access level. Returns the saved workout, or null if none was active. */
  function finishWorkout({ endedAt = clock.getNow().toISOString(), includesTypedRows } = {}) {
    const { activeWorkout, workouts, customExercises } = store.getState();
    if (!activeWorkout) {
      return null;
    }
    const blocks = includesTypedRows
      ? logTypedRows(activeWorkout.blocks, customExercises)
      : activeWorkout.blocks;
    const finishedWorkout = buildFinishedWorkout({ ...activeWorkout, blocks }, endedAt);
    if (finishedWorkout.sets.length === 0) {
      throw new RuleError('noSets', 'Log at least one set to finish this workout.');
    }
    const workout = stampRecord(context, workoutSchema.validateSync(finishedWorkout));
    store.setState({ workouts: saveRecord(workouts, workout), ...buildEndedState() });
    return workout;
  }

  /** Works at every access level. */
  function discardWorkout() {
    store.setState(buildEndedState());
  }

  return { startWorkout, updateActiveWorkout, startRestAfterSet, finishWorkout, discardWorkout };
}
