import { screen } from '@testing-library/react-native';
import { buildProState } from '../builders/state';
import { relaunchApp } from '../drivers/app';
import { fillField, openTab, pressButton, pressControl } from '../drivers/controls';
import { addExercise, renderTab } from '../drivers/flows';

async function logThreeSetsAndRelaunch() {
  const services = await renderTab('Train', { state: buildProState() });
  await pressButton('New workout');
  await addExercise('Back squat');
  await fillField('Back squat set 1 weight in kg', '50');
  await fillField('Back squat set 1 reps', '10');
  await pressControl('checkbox', 'Log Back squat set 1');
  for (const setNumber of [2, 3]) {
    await pressButton('Add set to Back squat');
    await pressControl('checkbox', `Log Back squat set ${setNumber}`);
  }
  await relaunchApp(services);
}

describe('a session of 3 sets of 10 × 50 kg after the app is killed', () => {
  it('is still active with its 3 sets', async () => {
    await logThreeSetsAndRelaunch();
    await pressButton('Resume Afternoon workout, 3 sets logged');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  });

  it('shows a weekly volume of 1,500 once finished', async () => {
    await logThreeSetsAndRelaunch();
    await openTab('Train');
    await pressButton(/^Resume/);
    await pressButton('Finish');
    await pressButton('Done');

    expect(screen.getByText('1,500 kg this week')).toBeOnTheScreen();
  });
});
