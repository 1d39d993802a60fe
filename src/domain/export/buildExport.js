import { createPhaseLookup } from '../cycle/phase';
import { listRecords } from '../monthlyRecords';
import { buildFinishedWorkout } from '../workouts/activeWorkout';
import { listExercises } from '../workouts/exercises';
import { EXPORT_FORMAT, EXPORT_VERSION } from './exportFormat';

function listOldestFirst(collection) {
  return [...listRecords(collection)].reverse();
}

/** Returns the finished workouts, followed by the active one if it has a logged set. */
function listExportedWorkouts(state) {
  const { workouts, activeWorkout } = state;
  const records = listOldestFirst(workouts);
  if (activeWorkout) {
    const updatedAt = activeWorkout.lastSetAt ?? activeWorkout.startedAt;
    records.push({
      ...buildFinishedWorkout(activeWorkout, updatedAt),
      status: 'active',
      endedAt: null,
      phase: createPhaseLookup(state)(activeWorkout.date),
      updatedAt,
    });
  }
  return records.filter(({ sets }) => sets.length > 0);
}

function addSessionIds(workout) {
  return { ...workout, sets: workout.sets.map((set) => ({ ...set, sessionId: workout.id })) };
}

/** Returns every custom exercise, and the library exercises that a set or a routine refers to. */
function listExportedExercises({ customExercises, routines }, workouts) {
  const referenceLists = [
    ...workouts.map(({ sets }) => sets),
    ...routines.map(({ exercises }) => exercises),
  ];
  const referencedIds = new Set();
  for (const references of referenceLists) {
    references.forEach(({ exerciseId }) => referencedIds.add(exerciseId));
  }
  const libraryExercises = listExercises([])
    .filter(({ id }) => referencedIds.has(id))
    .map(({ aliases, ...exercise }) => ({ ...exercise, isCustom: false }));
  return [...customExercises, ...libraryExercises];
}

function omitInternalUploadFields({ uploadedMetadata, isUploadRejected, ...photo }) {
  return photo;
}

/** Returns the content of the export file. Fields are listed, so that no secret is included. */
export function buildExport(state, now) {
  const workouts = listExportedWorkouts(state);
  return {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: now.toISOString(),
    notice: 'Image files are not included.',
    profile: state.profile,
    cycles: state.cycles,
    exercises: listExportedExercises(state, workouts),
    routines: state.routines,
    workouts: workouts.map(addSessionIds),
    meals: listOldestFirst(state.meals),
    journalEntries: listOldestFirst(state.journalEntries),
    photos: listOldestFirst(state.photos).map(omitInternalUploadFields),
  };
}
