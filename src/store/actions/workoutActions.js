import { findRecord, removeRecord, saveRecord } from '../../domain/monthlyRecords';
import { RuleError } from '../../domain/RuleError';
import { validateRecordDate } from '../../domain/validateRecordDate';
import { workoutSchema } from '../../domain/workouts/schemas';
import { assertProAccess } from '../access';
import { stampRecord } from '../phaseStamping';

export function createWorkoutActions(context) {
  const { store } = context;

  function saveWorkout(workout) {
    assertProAccess(context);
    const { workouts, today } = store.getState();
    const storedWorkout = findRecord(workouts, workout.id);
    validateRecordDate({
      subject: 'A workout',
      date: workout.date,
      storedDate: storedWorkout?.date,
      today,
    });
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
