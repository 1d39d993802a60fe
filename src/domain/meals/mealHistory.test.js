import { buildMeals } from '../../../test/builders/meals';
import { listMealSuggestions, searchMealHistory } from './mealHistory';

const FOUR_MONTHS_OF_MEALS = buildMeals(
  { date: '2026-01-01', name: 'Dal' },
  { date: '2026-02-01', name: 'Soup' },
  { date: '2026-03-01', name: 'Salad' },
  { date: '2026-09-01', name: 'Wrap' },
);

function listSuggestedNames(meals, type) {
  return listMealSuggestions(meals, type).map(({ name }) => name);
}

describe('listMealSuggestions', () => {
  it('orders the latest of the type, the frequent of the type, then other types', () => {
    const meals = buildMeals(
      { date: '2026-12-31', type: 'breakfast', name: 'Porridge' },
      { date: '2027-01-01', type: 'breakfast', name: 'Porridge' },
      { date: '2027-01-02', type: 'breakfast', name: 'Bagel' },
      { date: '2027-01-03', type: 'breakfast', name: 'Eggs' },
      { date: '2027-01-04', type: 'dinner', name: 'Curry' },
    );

    expect(listSuggestedNames(meals, 'breakfast')).toEqual(['Eggs', 'Porridge', 'Bagel', 'Curry']);
  });

  it('returns the latest version of a name, whatever its case', () => {
    const meals = buildMeals(
      { time: '19:00', name: 'soup', proteinG: 20 },
      { time: '12:00', name: 'Soup', proteinG: 10 },
    );

    expect(listMealSuggestions(meals, 'lunch')).toMatchObject([{ proteinG: 20 }]);
  });

  it('reads the latest three months that have meals', () => {
    expect(listSuggestedNames(FOUR_MONTHS_OF_MEALS, 'lunch')).toEqual(['Wrap', 'Salad', 'Soup']);
  });
});

describe('searchMealHistory', () => {
  it('finds a meal that is too old to be suggested', () => {
    expect(searchMealHistory(FOUR_MONTHS_OF_MEALS, 'dal')).toMatchObject([{ name: 'Dal' }]);
  });
});
