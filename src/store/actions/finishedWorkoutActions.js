import { findRecord, removeRecord, saveRecord } from '../../domain/monthlyRecords';
import { RuleError } from '../../domain/RuleError';
import { workoutSchema } from '../../domain/workouts/schemas';
import { assertProAccess } from '../access';
import { stampRecord } from '../phaseStamping';

export function createFinishedWorkoutActions(context) {
  const { store } = context;

  function saveWorkout(workout) {
    assertProAccess(context);
    const { workouts, today } = store.getState();
    const storedWorkout = findRecord(workouts, workout.id);
    if (workout.date > today && workout.date !== storedWorkout?.date) {
      throw new RuleError('futureDate', 'A workout can’t be in the future.', 'date');
    }
    if (workout.sets.length === 0) {
      throw new RuleError('noSets', 'A workout needs at least one logged set.');
    }
    const record = stampRecord(context, workoutSchema.validateSync(workout));
    store.setState({ workouts: saveRecord(workouts, record, storedWorkout) });
  }

  function deleteWorkout(workout) {
    assertProAccess(context);
    store.setState(({ workouts }) => ({ workouts: removeRecord(workouts, workout) }));
  }

  return { saveWorkout, deleteWorkout };
}
