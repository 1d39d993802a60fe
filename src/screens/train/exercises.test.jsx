import { screen } from '@testing-library/react-native';
import { buildCollection } from '../../../test/builders/collections';
import { buildProState } from '../../../test/builders/state';
import { buildSet, buildWorkout, CUSTOM_EXERCISE } from '../../../test/builders/workouts';
import { fillField, pressButton, pressControl } from '../../../test/drivers/controls';
import { renderTab } from '../../../test/drivers/flows';

async function searchPicker(query) {
  await pressButton('New workout');
  await pressButton('Add exercise');
  await fillField('Search exercises', query);
}

async function openCustomExercise() {
  await pressButton('Records');
  await pressButton(/Sled push/);
}

beforeEach(async () => {
  const workouts = buildCollection(
    buildWorkout('2027-01-01', [buildSet(CUSTOM_EXERCISE, 45, 10)]),
    buildWorkout('2027-01-08', [buildSet(CUSTOM_EXERCISE, 60, 10)]),
  );
  await renderTab('Train', {
    state: buildProState({ workouts, customExercises: [CUSTOM_EXERCISE] }),
  });
});

describe('the exercise picker', () => {
  it('finds a misspelt name', async () => {
    await searchPicker('romainian dedlift');

    expect(screen.getByRole('checkbox', { name: 'Romanian deadlift' })).toBeOnTheScreen();
  });

  it('finds the exercises of a typed muscle group', async () => {
    await searchPicker('quads');

    expect(screen.getByRole('checkbox', { name: 'Back squat' })).toBeOnTheScreen();
  });

  it('filters by muscle group', async () => {
    await searchPicker('kettlebell');
    await pressControl('radio', 'Glutes');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Kettlebell deadlift/);
  });

  it('creates and selects a custom exercise from an empty search', async () => {
    await searchPicker('Tyre flip');
    await pressButton('Create exercise');
    await fillField('How to', '**Low** hips');
    await pressButton('Save');
    await pressButton('Add 1 exercise');
    await pressButton('How to do Tyre flip');

    expect(screen.getByText('**Low** hips')).toBeOnTheScreen();
  });

  it('omits an archived exercise', async () => {
    await openCustomExercise();
    await pressButton('Archive');
    await pressButton('Back');
    await pressButton('Back');
    await searchPicker('Sled push');

    expect(screen.queryByRole('checkbox', { name: 'Sled push' })).toBeNull();
  });
});

describe('exercise progress', () => {
  beforeEach(openCustomExercise);

  it('shows the heaviest set with its date', () => {
    expect(screen.getByText('Heaviest set · 8 Jan 2027')).toBeOnTheScreen();
  });

  it('shows the estimated one-rep max of a tapped point', async () => {
    await pressButton('45 kg × 10 on 1 Jan 2027 · Menstrual');

    expect(screen.getByText('60 kg')).toBeOnTheScreen();
  });

  it('shows the new name of an edited custom exercise', async () => {
    await pressButton('Edit');
    await fillField('Name', 'Prowler push');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Prowler push' })).toBeOnTheScreen();
  });

  it('restores an archived custom exercise', async () => {
    await pressButton('Archive');
    await pressButton('Restore');

    expect(screen.getByRole('button', { name: 'Archive' })).toBeOnTheScreen();
  });
});
