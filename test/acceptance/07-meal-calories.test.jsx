import { screen } from '@testing-library/react-native';
import { fillFields, openTab, pressButton } from '../drivers/controls';
import { renderEatTab } from '../drivers/flows';

describe('a meal of 30 g protein, 40 g carbs and 10 g fat', () => {
  beforeEach(async () => {
    await renderEatTab();
    await pressButton('Add meal');
    await fillFields({ Name: 'Chicken wrap', Protein: '30', Carbs: '40', Fat: '10' });
  });

  it('reads 370 kcal in the form', () => {
    expect(screen.getByText('370 kcal')).toBeOnTheScreen();
  });

  it('updates the totals on Eat', async () => {
    await pressButton('Save');

    expect(screen.getByLabelText('Calories: 370 of 2,000 kcal')).toBeOnTheScreen();
    expect(screen.getByLabelText('Protein: 30 of 110 grams')).toBeOnTheScreen();
    expect(screen.getByLabelText('Carbs: 40 of 255 grams')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fat: 10 of 60 grams')).toBeOnTheScreen();
  });

  it('updates the totals on Today', async () => {
    await pressButton('Save');
    await openTab('Today');

    expect(screen.getByText('370 kcal')).toBeOnTheScreen();
    expect(screen.getByLabelText('Protein: 30 of 110 grams')).toBeOnTheScreen();
  });
});
