import { screen } from '@testing-library/react-native';
import { buildCollection } from '../../../test/builders/collections';
import { buildLapsedState, buildProState } from '../../../test/builders/state';
import {
  BENCH_PRESS,
  buildSet,
  buildWorkout,
  PUSH_UP,
  SQUAT,
} from '../../../test/builders/workouts';
import {
  doubleTapButton,
  fillField,
  pickDate,
  pressButton,
  pressControl,
} from '../../../test/drivers/controls';
import { addExercise, renderTab } from '../../../test/drivers/flows';
import { readStoredRecords } from '../../../test/drivers/services';

const STORED_FIELDS = {
  workouts: buildCollection(
    buildWorkout('2026-09-02', [buildSet(SQUAT, 40, 10)], { name: 'First try' }),
    buildWorkout('2027-01-08', [buildSet(SQUAT, 60, 10), buildSet(BENCH_PRESS, 6.80388555, 10)]),
  ),
};

function openTrain(state = buildProState(STORED_FIELDS)) {
  return renderTab('Train', { state });
}

async function selectWorkoutOption(label) {
  const services = await openTrain();
  await pressButton(/Leg day/);
  await pressButton('Workout options');
  await pressButton(label);
  return services;
}

describe('Weekly charts', () => {
  it('states the number of weeks that an average covers', async () => {
    await openTrain();
    await pressControl('radio', '1 year');

    expect(screen.getByText('You average 22 kg a week over 18 full weeks.')).toBeOnTheScreen();
  });
});

describe('New workout', () => {
  it('shows no error after a double tap', async () => {
    await openTrain();
    await doubleTapButton('New workout');

    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Finish or discard/)).toBeNull();
  });
});

describe('the charts', () => {
  it('state the change in volume since the week before', async () => {
    const workouts = buildCollection(
      buildWorkout('2027-01-01', [buildSet(SQUAT, 50, 10)]),
      buildWorkout('2027-01-08', [buildSet(SQUAT, 60, 10)]),
    );
    await openTrain(buildProState({ workouts }));

    expect(screen.getByLabelText('Up 20% on the week before')).toBeOnTheScreen();
  });

  it('explain a range without workouts', async () => {
    const workouts = buildCollection(buildWorkout('2026-09-02'));
    await openTrain(buildProState({ workouts }));

    expect(screen.getByText(/^No workouts in these weeks/)).toBeOnTheScreen();
  });

  it('explain a volume of 0 in a week with a workout', async () => {
    const workouts = buildCollection(buildWorkout('2027-01-08', [buildSet(PUSH_UP, 0, 10)]));
    await openTrain(buildProState({ workouts }));

    expect(screen.getByText(/sets without a weight add nothing/)).toBeOnTheScreen();
  });

  it('show the volume of a tapped week in a longer range', async () => {
    await openTrain();
    await pressControl('radio', '6 months');
    await pressButton('1 session, 31 Aug – 6 Sep');

    expect(screen.getByText('400 kg 31 Aug – 6 Sep')).toBeOnTheScreen();
  });
});

describe('a past workout', () => {
  it('is listed with its new date and phase after redating', async () => {
    await selectWorkoutOption('Edit workout');
    await pressButton('Date: Yesterday');
    await pickDate('2026-12-31');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /Leg day/ })).toHaveTextContent(
      /Menstrual31 Dec 2026 · 45 min · 668 kg/,
    );
  });

  it('keeps an unrounded weight when only the reps are edited', async () => {
    const services = await selectWorkoutOption('Edit workout');
    await fillField('Bench press set 1 reps', '12');
    await pressButton('Save');
    const [workout] = await readStoredRecords(services, 'workouts:2027-01');

    expect(workout.sets[1]).toMatchObject({ weight: 6.80388555, reps: 12 });
  });

  it('can gain an exercise', async () => {
    await selectWorkoutOption('Edit workout');
    await addExercise('Back extension');
    await fillField('Back extension set 1 reps', '15');
    await pressButton('Save');
    await pressButton('Log it');

    expect(screen.getByText('15 reps')).toBeOnTheScreen();
  });

  it('asks before an edited set is discarded', async () => {
    await selectWorkoutOption('Edit workout');
    await fillField('Back squat set 1 reps', '12');
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    await selectWorkoutOption('Delete workout');
    await pressButton('Delete');

    expect(screen.getByText('0 kg this week')).toBeOnTheScreen();
  });

  it('is repeated with its values as placeholders', async () => {
    await openTrain();
    await pressButton(/Leg day/);
    await pressButton('Repeat workout');

    expect(screen.getByLabelText('Bench press set 1 weight in kg')).toHaveProp(
      'placeholder',
      '6.8',
    );
  });

  it('is read-only for a lapsed subscriber', async () => {
    await openTrain(buildLapsedState(STORED_FIELDS));
    await pressButton(/Leg day/);

    expect(screen.getByText('60 kg × 10')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Workout options' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Repeat workout' })).toBeDisabled();
  });
});
