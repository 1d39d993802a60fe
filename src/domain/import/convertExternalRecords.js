import { createExerciseMatcher, normalizeName } from './createExerciseMatcher';

/**
 * Resolves to the `{ cycles, workouts, customExercises }` of another app's parsed `file`, in the
 * shape of stored records. A workout's id is `deriveUuid(sourceKey)`, so a second import finds it
 * in any time zone and after any edit. `onProgress(fraction)` is awaited after each workout.
 */
export async function convertExternalRecords(
  file,
  { customExercises, updatedAt, createUuid, deriveUuid, onProgress },
) {
  const findExercise = createExerciseMatcher(customExercises);
  const newExercisesByKey = new Map();

  function ensureCustomExercise(name) {
    const key = normalizeName(name);
    if (!newExercisesByKey.has(key)) {
      newExercisesByKey.set(key, { id: createUuid(), name, muscleGroup: 'Other' });
    }
    return newExercisesByKey.get(key);
  }

  function convertSet({ exerciseName, reps, weight, unit }) {
    const exercise = findExercise(exerciseName) ?? ensureCustomExercise(exerciseName);
    return {
      id: createUuid(),
      exerciseId: exercise.id,
      reps,
      weight,
      unit: unit ?? file.assumedUnit,
    };
  }

  const workouts = [];
  for (const { sourceKey, sets, ...fields } of file.workouts) {
    const id = await deriveUuid(sourceKey);
    workouts.push({ ...fields, id, status: 'finished', updatedAt, sets: sets.map(convertSet) });
    await onProgress(workouts.length / file.workouts.length);
  }
  const cycles = file.cycles.map((cycle) => ({ ...cycle, id: createUuid() }));
  return { cycles, workouts, customExercises: [...newExercisesByKey.values()] };
}
