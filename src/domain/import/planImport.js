import { findByName } from '../lists';
import { getRecordDate, listRecords } from '../monthlyRecords';
import { resolveAlbumName } from '../photos/albums';
import { createSkipReport } from './createSkipReport';
import { planPeriods } from './planPeriods';

const getNameKey = ({ name }) => name.toLowerCase();

// Besides its id, a record may have a unique key. `skipKind` reports a collision.
const UNIQUE_ID = { getKey: ({ id }) => id };
const UNIQUE_EXERCISE_NAME = { getKey: getNameKey, skipKind: 'mergedExercise' };
const UNIQUE_ROUTINE_NAME = { getKey: getNameKey, skipKind: 'routineNameInUse' };
const UNIQUE_ENTRY_DATE = { getKey: ({ date }) => date, skipKind: 'dateHasEntry' };

function listMissingRecords(records, storedRecords, report, { getKey, skipKind } = UNIQUE_ID) {
  const ids = new Set(storedRecords.map(({ id }) => id));
  const keys = new Set(storedRecords.map(getKey));
  const missingRecords = [];
  for (const record of records) {
    if (ids.has(record.id)) {
      report.addItem('duplicate');
    } else if (keys.has(getKey(record))) {
      report.addItem(skipKind, { value: record.name ?? record.date });
    } else {
      ids.add(record.id);
      keys.add(getKey(record));
      missingRecords.push(record);
    }
  }
  return missingRecords;
}

/** Returns a function that redirects a reference to a merged exercise to the one of its name. */
function createReferenceMapper(importedExercises, customExercises) {
  const targetIds = new Map(
    importedExercises
      .filter(({ id }) => !customExercises.some((exercise) => exercise.id === id))
      .map(({ id, name }) => [id, findByName(customExercises, name).id]),
  );
  return (reference) => {
    const exerciseId = targetIds.get(reference.exerciseId);
    return exerciseId ? { ...reference, exerciseId } : reference;
  };
}

function listReferencedExercises(exercises, workouts) {
  const ids = new Set(workouts.flatMap(({ sets }) => sets.map(({ exerciseId }) => exerciseId)));
  return exercises.filter(({ id }) => ids.has(id));
}

function planTraining({ records, isOwnExport }, state, report) {
  const storedWorkouts = [...listRecords(state.workouts), state.activeWorkout].filter(Boolean);
  const workouts = listMissingRecords(records.workouts, storedWorkouts, report);
  const routines = listMissingRecords(
    records.routines,
    state.routines,
    report,
    UNIQUE_ROUTINE_NAME,
  );
  const exercises = isOwnExport
    ? records.customExercises
    : listReferencedExercises(records.customExercises, workouts);
  const customExercises = listMissingRecords(
    exercises,
    state.customExercises,
    report,
    UNIQUE_EXERCISE_NAME,
  );
  const mapReference = createReferenceMapper(exercises, [
    ...state.customExercises,
    ...customExercises,
  ]);
  return {
    customExercises,
    routines: routines.map((routine) => ({
      ...routine,
      exercises: routine.exercises.map(mapReference),
    })),
    workouts: workouts.map((workout) => ({ ...workout, sets: workout.sets.map(mapReference) })),
  };
}

/** Returns the file's settings before onboarding, and null after it. */
function planProfile(file, state, report) {
  if (!file.isOwnExport || state.profile.onboardingDone) {
    return null;
  }
  if (!file.profile) {
    report.addItem('invalidProfile');
  }
  return file.profile;
}

function findDateRange(additions) {
  const dates = Object.values(additions)
    .flat()
    .flatMap((record) => getRecordDate(record) ?? [record.startDate, record.endDate]);
  const sortedDates = [...new Set(dates)].filter(Boolean).sort();
  return sortedDates.length > 0 ? { startDate: sortedDates[0], endDate: sortedDates.at(-1) } : null;
}

/**
 * Compares the validated `file` with `state`, and changes neither. Returns:
 *
 * - `additions`: the missing records by store field, and their `dateRange` or null
 * - `profile`: the settings to apply, or null
 * - `needsPro`: whether the additions are another app's workouts
 * - `skipped`: the entries of `file.skipped` together with the conflicts found here
 */
export function planImport(file, state) {
  const { records, latestDate } = file;
  const report = createSkipReport(file.skipped);
  const profile = planProfile(file, state, report);

  function planCollection(fieldName, uniqueKey) {
    return listMissingRecords(records[fieldName], listRecords(state[fieldName]), report, uniqueKey);
  }

  const additions = {
    cycles: planPeriods(records.cycles, {
      storedCycles: state.cycles,
      profile: profile ?? state.profile,
      latestDate,
      report,
    }),
    ...planTraining(file, state, report),
    meals: planCollection('meals'),
    journalEntries: planCollection('journalEntries', UNIQUE_ENTRY_DATE),
    photos: planCollection('photos').map((photo) => ({
      ...photo,
      album: resolveAlbumName(state.photos, photo.album),
    })),
  };
  return {
    additions,
    dateRange: findDateRange(additions),
    profile,
    needsPro: !file.isOwnExport && additions.workouts.length > 0,
    skipped: report.listEntries(),
  };
}
