import { findByName, removeById, upsertById } from '../../domain/lists';
import { RuleError } from '../../domain/RuleError';
import { routineSchema } from '../../domain/workouts/schemas';
import { assertProAccess } from '../access';

export function createRoutineActions(context) {
  const { store } = context;

  function saveRoutine(values) {
    assertProAccess(context);
    const { routines } = store.getState();
    if (values.exercises.length === 0) {
      throw new RuleError('noExercises', 'Add at least one exercise to this routine.');
    }
    const routine = routineSchema.validateSync(values);
    if (findByName(removeById(routines, routine.id), routine.name)) {
      throw new RuleError('duplicateName', 'You already have a routine with this name.', 'name');
    }
    store.setState({ routines: upsertById(routines, routine) });
  }

  function deleteRoutine(routineId) {
    assertProAccess(context);
    store.setState(({ routines }) => ({ routines: removeById(routines, routineId) }));
  }

  return { saveRoutine, deleteRoutine };
}
