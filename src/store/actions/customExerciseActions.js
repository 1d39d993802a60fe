import { findByName, removeById, updateById, upsertById } from '../../domain/lists';
import { RuleError } from '../../domain/RuleError';
import { getExercise, listExercises } from '../../domain/workouts/exercises';
import { isExerciseReferenced } from '../../domain/workouts/history';
import { customExerciseSchema } from '../../domain/workouts/schemas';
import { assertProAccess } from '../access';

function validateUniqueName({ id, name }, customExercises) {
  const duplicate = findByName(removeById(listExercises(customExercises), id), name);
  if (duplicate && getExercise(customExercises, id).name !== name) {
    const message = duplicate.isArchived
      ? 'An archived exercise has this name. You can restore it from Records.'
      : 'There is already an exercise with this name.';
    throw new RuleError('duplicateName', message, 'name');
  }
}

export function createCustomExerciseActions(context) {
  const { store } = context;

  function saveCustomExercise(values) {
    assertProAccess(context);
    const { customExercises } = store.getState();
    const exercise = customExerciseSchema.validateSync(values);
    validateUniqueName(exercise, customExercises);
    store.setState({ customExercises: upsertById(customExercises, exercise) });
  }

  /** Archives the exercise if a workout or a routine refers to it, and deletes it otherwise. */
  function removeCustomExercise(exerciseId) {
    assertProAccess(context);
    const state = store.getState();
    const customExercises = isExerciseReferenced(state, exerciseId)
      ? updateById(state.customExercises, exerciseId, (exercise) => ({
          ...exercise,
          isArchived: true,
        }))
      : removeById(state.customExercises, exerciseId);
    store.setState({ customExercises });
  }

  return { saveCustomExercise, removeCustomExercise };
}
