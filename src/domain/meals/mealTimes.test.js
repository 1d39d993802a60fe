import { suggestMealType } from './mealTimes';

describe('suggestMealType', () => {
  it.each([
    ['03:59', 'snack'],
    ['04:00', 'breakfast'],
    ['10:59', 'breakfast'],
    ['11:00', 'lunch'],
    ['15:00', 'snack'],
    ['17:00', 'dinner'],
    ['22:00', 'snack'],
  ])('maps %s to %s', (time, expectedType) => {
    expect(suggestMealType(time)).toBe(expectedType);
  });
});
