import libraryExercises from '../../data/exercises.json';
import { memoizeByReference } from '../memoizeByReference';
import { createNameSearch } from '../search';

export const MUSCLE_GROUPS = [
  'Glutes',
  'Quads',
  'Hamstrings',
  'Calves',
  'Back',
  'Chest',
  'Shoulders',
  'Biceps',
  'Triceps',
  'Core',
  'Full body',
  'Other',
];

export const EQUIPMENT_LABELS = {
  barbell: 'Barbell',
  dumbbell: 'Dumbbell',
  kettlebell: 'Kettlebell',
  machine: 'Machine',
  cable: 'Cable',
  band: 'Band',
  bodyweight: 'Body weight',
};

// Sets outlive their custom exercise if its stored value was corrupt and has been quarantined.
const UNKNOWN_EXERCISE = {
  name: 'Unknown exercise',
  muscleGroup: 'Other',
  equipment: null,
  howTo: '',
};

/** Returns the bundled exercises and `customExercises`, archived ones included, sorted by name. */
export const listExercises = memoizeByReference((customExercises) =>
  [...libraryExercises, ...customExercises].sort((first, second) =>
    first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1,
  ),
);

const indexExercises = memoizeByReference(
  (customExercises) =>
    new Map(listExercises(customExercises).map((exercise) => [exercise.id, exercise])),
);

export function getExercise(customExercises, exerciseId) {
  return indexExercises(customExercises).get(exerciseId) ?? UNKNOWN_EXERCISE;
}

/** Returns `search(query)`, which matches names and, if `query` is one, a whole muscle group. */
export function createExerciseSearch(exercises) {
  const searchNames = createNameSearch(exercises);
  return (query) => {
    const groupExercises = exercises.filter(
      ({ muscleGroup }) => muscleGroup.toLowerCase() === query.toLowerCase(),
    );
    return [...new Set([...searchNames(query), ...groupExercises])];
  };
}

/** Returns whether the weight of `exercise` is assistance. The name covers imported ones too. */
export function isAssisted(exercise) {
  return /\bassisted\b/i.test(exercise.name);
}

/** Returns whether a weight of 0 is usual for `exercise`. */
export function isWeightOptional({ equipment }) {
  return equipment === 'bodyweight' || equipment === 'band';
}

/** "Quads · Barbell" */
export function describeExercise({ muscleGroup, equipment, isArchived }) {
  return [muscleGroup, EQUIPMENT_LABELS[equipment], isArchived && 'Archived']
    .filter(Boolean)
    .join(' · ');
}
