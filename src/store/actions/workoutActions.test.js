import { buildCollection } from '../../../test/builders/collections';
import { buildLapsedState } from '../../../test/builders/state';
import {
  buildSet,
  buildWorkout,
  CUSTOM_EXERCISE,
  ROUTINE,
  SQUAT,
} from '../../../test/builders/workouts';
import { createProStore, createTestStore, relaunchStore } from '../../../test/drivers/store';

const WORKOUT = buildWorkout('2027-01-08', [buildSet(SQUAT, 233, 5, 'lb')]);
const STORED_FIELDS = { workouts: buildCollection(WORKOUT) };

describe('the write guard', () => {
  it.each([
    ['saveWorkout', WORKOUT],
    ['deleteWorkout', WORKOUT],
    ['saveRoutine', ROUTINE],
    ['deleteRoutine', ROUTINE.id],
    ['saveCustomExercise', CUSTOM_EXERCISE],
    ['removeCustomExercise', CUSTOM_EXERCISE.id],
  ])('refuses %s for a lapsed subscriber', async (actionName, argument) => {
    const { actions } = await createTestStore({ state: buildLapsedState() });

    expect(() => actions[actionName](argument)).toThrow('You need Phasewell Pro');
  });
});

describe('a finished workout', () => {
  it('moves to its new month and is restamped when redated', async () => {
    const appStore = await createProStore(STORED_FIELDS);
    appStore.actions.saveWorkout({ ...WORKOUT, date: '2026-12-31' });
    const { store } = await relaunchStore(appStore);

    expect(store.getState().workouts).toEqual({
      '2026-12': [expect.objectContaining({ id: WORKOUT.id, phase: 'menstrual' })],
    });
  });

  it('cannot be redated to the future', async () => {
    const { actions } = await createProStore(STORED_FIELDS);

    expect(() => actions.saveWorkout({ ...WORKOUT, date: '2027-01-10' })).toThrow(
      'A workout can’t be dated in the future.',
    );
  });

  it('stays editable when westward travel puts its date after today', async () => {
    const workout = buildWorkout('2027-01-10');
    const { actions, store } = await createProStore({ workouts: buildCollection(workout) });
    actions.saveWorkout({ ...workout, name: 'Hotel gym' });

    expect(store.getState().workouts['2027-01'][0].name).toBe('Hotel gym');
  });

  it('cannot be saved with a set out of range', async () => {
    const { actions } = await createProStore(STORED_FIELDS);
    const workout = buildWorkout('2027-01-08', [buildSet(SQUAT, 50, 201)]);

    expect(() => actions.saveWorkout(workout)).toThrow('Enter a whole number from 1 to 200.');
  });

  it('keeps a 233 lb set after ten changes of the profile unit', async () => {
    const { actions, store } = await createProStore(STORED_FIELDS);
    for (let index = 0; index < 10; index += 1) {
      actions.saveProfileSettings({ weightUnit: index % 2 === 0 ? 'lb' : 'kg' });
    }

    expect(store.getState().workouts['2027-01'][0].sets).toMatchObject([
      { weight: 233, unit: 'lb' },
    ]);
  });
});

describe('saveRoutine', () => {
  it('refuses the name of another routine', async () => {
    const { actions } = await createProStore({ routines: [ROUTINE] });

    expect(() => actions.saveRoutine({ ...ROUTINE, id: 'routine-2', name: ' strength ' })).toThrow(
      'You already have a routine with this name.',
    );
  });
});

describe('a custom exercise', () => {
  it('cannot take the name of a library exercise', async () => {
    const { actions } = await createProStore(STORED_FIELDS);

    expect(() => actions.saveCustomExercise({ ...CUSTOM_EXERCISE, name: 'back squat' })).toThrow(
      'There is already an exercise with this name.',
    );
  });

  it.each([
    [
      'logged sets',
      {
        workouts: buildCollection(buildWorkout('2026-06-01', [buildSet(CUSTOM_EXERCISE, 40, 10)])),
      },
    ],
    [
      'a routine',
      { routines: [{ ...ROUTINE, exercises: [{ exerciseId: CUSTOM_EXERCISE.id, setCount: 3 }] }] },
    ],
  ])('with %s is archived instead of deleted', async (_description, fields) => {
    const { actions, store } = await createProStore({
      customExercises: [CUSTOM_EXERCISE],
      ...fields,
    });
    actions.removeCustomExercise(CUSTOM_EXERCISE.id);

    expect(store.getState().customExercises).toEqual([{ ...CUSTOM_EXERCISE, isArchived: true }]);
  });

  it('without references is deleted', async () => {
    const { actions, store } = await createProStore({ customExercises: [CUSTOM_EXERCISE] });
    actions.removeCustomExercise(CUSTOM_EXERCISE.id);

    expect(store.getState().customExercises).toEqual([]);
  });
});
