import libraryExercises from '../../src/data/exercises.json';
import { toInstant } from '../../src/domain/dates';
import { findByName } from '../../src/domain/lists';

export const SQUAT = findByName(libraryExercises, 'Back squat');
export const BENCH_PRESS = findByName(libraryExercises, 'Bench press');
export const PUSH_UP = findByName(libraryExercises, 'Push-up');
export const ASSISTED_DIP = findByName(libraryExercises, 'Assisted dip');

export const CUSTOM_EXERCISE = {
  id: 'custom-1',
  name: 'Sled push',
  muscleGroup: 'Other',
  equipment: null,
  howTo: '',
  isCustom: true,
  isArchived: false,
};

export const ROUTINE = {
  id: 'routine-1',
  name: 'Strength',
  exercises: [
    { exerciseId: SQUAT.id, setCount: 2 },
    { exerciseId: BENCH_PRESS.id, setCount: 1 },
  ],
};

export function buildSet(exercise, weight, reps, unit = 'kg') {
  return { exerciseId: exercise.id, weight, reps, unit };
}

/** Returns a finished workout from 10:00 to 10:45 local time. */
export function buildWorkout(date, sets = [buildSet(SQUAT, 50, 10)], overrides = {}) {
  return {
    id: `workout-${date}`,
    name: 'Leg day',
    date,
    startedAt: toInstant(date, '10:00').toISOString(),
    endedAt: toInstant(date, '10:45').toISOString(),
    status: 'finished',
    phase: null,
    note: null,
    updatedAt: toInstant(date, '10:45').toISOString(),
    sets: sets.map((set, order) => ({ id: `set-${date}-${order}`, order, ...set })),
    ...overrides,
  };
}
