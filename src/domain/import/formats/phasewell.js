import { getLaterDate } from '../../dates';
import { EXPORT_FORMAT, EXPORT_VERSION } from '../../export/exportFormat';
import { listExercises } from '../../workouts/exercises';
import { createImportError } from '../importErrors';

function readList(json, fieldName) {
  if (!Array.isArray(json[fieldName])) {
    throw createImportError('truncatedJson');
  }
  return json[fieldName];
}

/** A library exercise of a later release becomes a custom one, so that its sets keep their name. */
function listCustomExercises(exercises) {
  const libraryIds = new Set(listExercises([]).map(({ id }) => id));
  return exercises
    .filter((exercise) => !libraryIds.has(exercise?.id))
    .map((exercise) => ({ ...exercise, isCustom: true }));
}

/** The `updatedAt` of an active workout is the time of its last set. */
function finishActiveWorkout(workout) {
  if (workout?.status !== 'active') {
    return workout;
  }
  const endedAt = getLaterDate(workout.startedAt, workout.updatedAt);
  return { ...workout, status: 'finished', endedAt };
}

/** The file of Export data. Its records are returned unvalidated; see `validateRecords`. */
export const phasewellFormat = {
  source: 'Phasewell',
  matchesJson: (json) => json.format === EXPORT_FORMAT,
  parse(json) {
    if (json.version !== EXPORT_VERSION) {
      throw createImportError(json.version > EXPORT_VERSION ? 'newerVersion' : 'truncatedJson');
    }
    return {
      isOwnExport: true,
      profile: json.profile,
      cycles: readList(json, 'cycles'),
      customExercises: listCustomExercises(readList(json, 'exercises')),
      routines: readList(json, 'routines'),
      workouts: readList(json, 'workouts').map(finishActiveWorkout),
      meals: readList(json, 'meals'),
      journalEntries: readList(json, 'journalEntries'),
      photos: readList(json, 'photos'),
    };
  },
};
