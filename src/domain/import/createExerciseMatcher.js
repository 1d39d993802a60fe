import libraryExercises from '../../data/exercises.json';

/** Removes case and spacing. */
export function normalizeName(name) {
  return name.normalize('NFC').toLowerCase().replace(/\s/g, '');
}

/**
 * Returns `findExercise(name)`, which returns the library or custom exercise with that name or
 * alias, or null. A name takes precedence over an alias, and a custom name over a library name.
 * An alias of two exercises matches neither.
 */
export function createExerciseMatcher(customExercises) {
  const exercises = [...libraryExercises, ...customExercises];
  const exercisesByKey = new Map();
  for (const exercise of exercises) {
    for (const key of new Set(exercise.aliases?.map(normalizeName))) {
      exercisesByKey.set(key, exercisesByKey.has(key) ? null : exercise);
    }
  }
  for (const exercise of exercises) {
    exercisesByKey.set(normalizeName(exercise.name), exercise);
  }
  return (name) => exercisesByKey.get(normalizeName(name)) ?? null;
}
