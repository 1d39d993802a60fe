import { screen } from '@testing-library/react-native';
import { buildCollection } from '../../../test/builders/collections';
import { buildLapsedState, buildProState } from '../../../test/builders/state';
import {
  BENCH_PRESS,
  buildSet,
  buildWorkout,
  ROUTINE,
  SQUAT,
} from '../../../test/builders/workouts';
import { fillField, pressButton, pressControl } from '../../../test/drivers/controls';
import { addExercise, renderTab } from '../../../test/drivers/flows';
import { readStoredRecords } from '../../../test/drivers/services';

const [SQUAT_ENTRY, BENCH_PRESS_ENTRY] = ROUTINE.exercises;
const STORED_FIELDS = {
  routines: [ROUTINE],
  workouts: buildCollection(
    buildWorkout('2027-01-08', [buildSet(SQUAT, 60, 10), buildSet(BENCH_PRESS, 30, 10)]),
  ),
};

let services;

async function openTrain(state = buildProState(STORED_FIELDS)) {
  services = await renderTab('Train', { state });
}

describe('a new routine', () => {
  beforeEach(() => openTrain());

  it('is created from picked exercises, with three sets each', async () => {
    await pressButton('Create routine');
    await fillField('Routine name', 'Fridays');
    await addExercise('Back squat');
    await pressButton('Save');

    expect(await readStoredRecords(services, 'routines')).toMatchObject([
      ROUTINE,
      { name: 'Fridays', exercises: [{ exerciseId: SQUAT.id, setCount: 3 }] },
    ]);
  });

  it('is created from a past workout', async () => {
    await pressButton(/Leg day/);
    await pressButton('Workout options');
    await pressButton('Save as routine');
    await pressButton('Save');

    expect(await readStoredRecords(services, 'routines')).toMatchObject([
      ROUTINE,
      { name: 'Leg day', exercises: [{ ...SQUAT_ENTRY, setCount: 1 }, BENCH_PRESS_ENTRY] },
    ]);
  });

  it('is refused without exercises', async () => {
    await pressButton('Create routine');
    await fillField('Routine name', 'Fridays');
    await pressButton('Save');

    expect(screen.getByText('Add at least one exercise to this routine.')).toBeOnTheScreen();
  });
});

describe('the routine editor', () => {
  beforeEach(async () => {
    await openTrain();
    await pressButton('Options for routine Strength');
    await pressButton('Edit routine');
  });

  it('renames a routine', async () => {
    await fillField('Routine name', 'Mondays');
    await pressButton('Save');

    expect(screen.getByLabelText(/^Start routine/)).toHaveTextContent(/Mondays/);
  });

  it('changes a set count', async () => {
    await pressButton('Increase sets of Back squat');
    await pressButton('Save');

    expect(await readStoredRecords(services, 'routines')).toEqual([
      { ...ROUTINE, exercises: [{ ...SQUAT_ENTRY, setCount: 3 }, BENCH_PRESS_ENTRY] },
    ]);
  });

  it.each([
    ['Move down', [BENCH_PRESS_ENTRY, SQUAT_ENTRY]],
    ['Remove exercise', [BENCH_PRESS_ENTRY]],
  ])('stores the exercises that %s leaves', async (menuItem, exercises) => {
    await pressButton('Options for Back squat');
    await pressButton(menuItem);
    await pressButton('Save');

    expect(await readStoredRecords(services, 'routines')).toEqual([{ ...ROUTINE, exercises }]);
  });

  it('asks before a changed set count is discarded', async () => {
    await pressButton('Increase sets of Back squat');
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a stored routine', () => {
  it('is deleted after confirmation', async () => {
    await openTrain();
    await pressButton('Options for routine Strength');
    await pressButton('Delete routine');
    await pressButton('Delete');

    expect(screen.queryByLabelText('Start routine Strength')).toBeNull();
  });

  it('cannot be changed by a lapsed subscriber', async () => {
    await openTrain(buildLapsedState(STORED_FIELDS));

    expect(screen.getByLabelText('Options for routine Strength')).toBeDisabled();
  });
});

describe('the summary of a routine’s workout', () => {
  beforeEach(async () => {
    await openTrain();
    await pressButton('Start routine Strength');
    await pressControl('checkbox', 'Log Back squat set 1');
    await pressControl('checkbox', 'Log Back squat set 2');
  });

  it('updates the routine to the logged exercises on request', async () => {
    await pressButton('Finish');
    await pressButton('Update routine');
    await pressButton('Save');

    expect(await readStoredRecords(services, 'routines')).toEqual([
      { ...ROUTINE, exercises: [SQUAT_ENTRY] },
    ]);
  });

  it('offers no update if the workout matches the routine', async () => {
    await pressControl('checkbox', 'Log Bench press set 1');
    await pressButton('Finish');

    expect(screen.getByText('Strength saved')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Update|Save as) routine/ })).toBeNull();
  });
});

describe('a starter routine', () => {
  beforeEach(() => openTrain(buildProState()));

  it('starts a workout in one tap', async () => {
    await pressButton('Start routine No equipment');

    expect(screen.getByLabelText('Bodyweight squat set 3 reps')).toBeOnTheScreen();
  });

  it('is stored once it is edited', async () => {
    await pressButton('Options for routine No equipment');
    await pressButton('Edit routine');
    await pressButton('Save');

    expect(await readStoredRecords(services, 'routines')).toMatchObject([{ name: 'No equipment' }]);
  });
});
