import { buildCollection } from './collections';
import { buildCycle } from './cycles';
import { buildEntry } from './journal';
import { buildMeals } from './meals';
import { buildPhotos } from './photos';
import { buildProState, PROFILE } from './state';
import { buildSet, buildWorkout, CUSTOM_EXERCISE, ROUTINE, SQUAT } from './workouts';

const ACTIVE_WORKOUT = {
  id: 'workout-active',
  name: 'Morning legs',
  note: '',
  date: '2027-01-09',
  startedAt: '2027-01-09T09:00:00.000Z',
  status: 'active',
  lastSetAt: '2027-01-09T09:05:00.000Z',
  blocks: [
    {
      id: 'block-1',
      exerciseId: SQUAT.id,
      unit: 'kg',
      previousSets: [],
      rows: [
        { id: 'row-1', weight: '52,5', reps: '8', unit: 'kg', isLogged: true },
        { id: 'row-2', weight: '55', reps: '', unit: 'kg', isLogged: false },
      ],
    },
  ],
};

/** Returns the stored fields of a Pro user with one record of each kind, and unfinished ones. */
export function buildFullState(overrides) {
  const sets = [buildSet(SQUAT, 50, 10), buildSet(CUSTOM_EXERCISE, 90, 6, 'lb')];
  return buildProState({
    profile: {
      ...PROFILE,
      avgCycleLength: 30,
      weightUnit: 'lb',
      remindersPeriod: true,
      remindersJournal: true,
    },
    cycles: [{ ...buildCycle('2026-12-30'), note: 'Light' }],
    customExercises: [CUSTOM_EXERCISE],
    routines: [ROUTINE],
    workouts: buildCollection(buildWorkout('2027-01-05', sets)),
    meals: buildMeals({}),
    journalEntries: buildCollection(
      buildEntry('2027-01-08', { moodTags: ['Calm'], text: 'A quiet day' }),
    ),
    photos: buildPhotos({ note: 'By the window' }),
    activeWorkout: ACTIVE_WORKOUT,
    journalDrafts: {
      '2027-01-09': {
        date: '2027-01-09',
        mood: null,
        moodTags: [],
        promptId: 'made-you-laugh',
        promptAnswer: '',
        text: 'Unsaved',
      },
    },
    ...overrides,
  });
}
