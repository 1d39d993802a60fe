import { buildMeal, buildMeals } from '../../../test/builders/meals';
import { calculateMealTotals, getLastViewableDate, listMealsOn } from './dailyMeals';

describe('listMealsOn', () => {
  it('returns the meals of one date in time order', () => {
    const meals = buildMeals({ time: '19:00' }, { date: '2027-01-08' }, { time: '08:10' });

    expect(listMealsOn(meals, '2027-01-09').map(({ time }) => time)).toEqual(['08:10', '19:00']);
  });

  it('reads no other month', () => {
    const readOtherMonth = jest.fn(() => []);
    const meals = Object.defineProperty(buildMeals({ date: '2027-01-09' }), '2026-12', {
      enumerable: true,
      get: readOtherMonth,
    });
    listMealsOn(meals, '2027-01-09');

    expect(readOtherMonth).not.toHaveBeenCalled();
  });
});

describe('calculateMealTotals', () => {
  it('sums the stored calories, overrides included', () => {
    const dayMeals = [buildMeal(), buildMeal({ calories: 500, caloriesOverridden: true })];

    expect(calculateMealTotals(dayMeals)).toEqual({
      proteinG: 60,
      carbsG: 80,
      fatG: 20,
      calories: 870,
    });
  });
});

describe('getLastViewableDate', () => {
  it('is today without meals', () => {
    expect(getLastViewableDate({}, '2027-01-09')).toBe('2027-01-09');
  });

  it('is the date of a meal stored after today', () => {
    expect(getLastViewableDate(buildMeals({ date: '2027-02-01' }), '2027-01-31')).toBe(
      '2027-02-01',
    );
  });
});
