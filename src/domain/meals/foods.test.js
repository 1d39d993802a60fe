import FOODS from '../../data/foods.json';
import {
  applyServingChange,
  calculateServingMacros,
  findMatchingFoods,
  suggestMealName,
} from './foods';
import { MACRO_FIELDS } from './macros';

const SERVING = { food: { proteinG: 12.4, carbsG: 1.06, fatG: 10 }, grams: 50 };

describe('the bundled foods', () => {
  it.each(['usdaId', 'name'])('are 327, each with its own %s', (field) => {
    expect(FOODS).toHaveLength(327);
    expect(new Set(FOODS.map((food) => food[field])).size).toBe(327);
  });

  it('have non-negative macros that fit in 100 g', () => {
    const hasValidMacros = (food) =>
      MACRO_FIELDS.every((field) => food[field] >= 0) &&
      food.proteinG + food.carbsG + food.fatG <= 100;

    expect(FOODS.filter((food) => !hasValidMacros(food))).toEqual([]);
  });

  it('have a labelled portion of at least 1 g', () => {
    expect(FOODS.filter(({ portion }) => !(portion.label && portion.grams >= 1))).toEqual([]);
  });

  it('include no FNDDS code of an alcoholic drink', () => {
    expect(FOODS.filter(({ usdaId }) => /^93\d{6}$/.test(usdaId))).toEqual([]);
  });
});

describe('findMatchingFoods', () => {
  it.each([
    ['egg', 'Egg'],
    ['eggs', 'Egg'],
    ['pasta', 'Pasta, cooked'],
    ['bananna', 'Banana'],
    ['greek yogurt', 'Greek yoghurt'],
    ['chiken breast', 'Chicken breast, cooked'],
    ['brown rice', 'Rice, brown, cooked'],
    ["shepherd's pie", 'Shepherd’s pie'],
  ])('ranks first for "%s": %s', (query, expectedName) => {
    expect(findMatchingFoods(query)[0].name).toBe(expectedName);
  });
});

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
