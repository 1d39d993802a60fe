import { screen } from '@testing-library/react-native';
import { buildMeals } from '../builders/meals';
import { buildLapsedState } from '../builders/state';
import { pressButton } from '../drivers/controls';
import { renderTab } from '../drivers/flows';

describe('Eat for a lapsed subscriber', () => {
  beforeEach(async () => {
    await renderTab('Eat', {
      state: buildLapsedState({ meals: buildMeals({ name: 'Chicken wrap' }) }),
    });
  });

  it('shows the values of an opened meal', async () => {
    await pressButton(/^Chicken wrap/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chicken wrap');
    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('30');
    expect(screen.getByLabelText('Carbs')).toHaveDisplayValue('40');
    expect(screen.getByLabelText('Fat')).toHaveDisplayValue('10');
    expect(screen.getByText('370 kcal')).toBeOnTheScreen();
  });

  it('disables every field of an opened meal', async () => {
    await pressButton(/^Chicken wrap/);

    for (const label of [
      'Name',
      'Dinner',
      'Date: Today',
      'Time: 12:00',
      'Protein',
      'Carbs',
      'Fat',
    ]) {
      expect(screen.getByLabelText(label)).toBeDisabled();
    }
  });

  it('enables only the Close and Renew buttons of an opened meal', async () => {
    await pressButton(/^Chicken wrap/);

    const enabledButtons = screen.getAllByRole('button', { disabled: false });
    expect(enabledButtons.map(({ props }) => props.accessibilityLabel)).toEqual(['Close', 'Renew']);
  });

  it('disables the buttons that add a meal', () => {
    expect(screen.getByRole('button', { name: 'Add meal' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Log this: Apple bircher oats' })).toBeDisabled();
  });
});
