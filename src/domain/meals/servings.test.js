import FOODS from '../../data/foods.json';
import { applyServingChange, calculateServingMacros, suggestMealName } from './servings';

const SERVING = { food: { proteinG: 12.4, carbsG: 1.06, fatG: 10 }, grams: 50 };

describe('calculateServingMacros', () => {
  it('scales the values per 100 g to one decimal', () => {
    expect(calculateServingMacros(SERVING)).toEqual({ proteinG: 6.2, carbsG: 0.5, fatG: 5 });
  });
});

describe('applyServingChange', () => {
  const macros = { proteinG: 10, carbsG: 0.1, fatG: 0 };

  it('adds a new serving to the existing macros', () => {
    expect(applyServingChange(macros, [], [SERVING])).toEqual({
      proteinG: 16.2,
      carbsG: 0.6,
      fatG: 5,
    });
  });

  it('subtracts a removed serving, down to 0', () => {
    expect(applyServingChange(macros, [SERVING], [])).toEqual({
      proteinG: 3.8,
      carbsG: 0,
      fatG: 0,
    });
  });
});

describe('suggestMealName', () => {
  it.each([
    [[], ''],
    [['Milk, whole'], 'Milk, whole'],
    [['Egg', 'Egg'], 'Egg'],
    [['Oats', 'Banana', 'Milk, whole'], 'Oats, banana and milk'],
    [['Honey', 'Greek yoghurt'], 'Honey and Greek yoghurt'],
  ])('names %j "%s"', (names, expectedName) => {
    expect(suggestMealName(names.map((name) => ({ food: { name } })))).toBe(expectedName);
  });

  it('fits the name field', () => {
    expect(suggestMealName(FOODS.map((food) => ({ food })))).toHaveLength(80);
  });
});
