import { MACRO_FIELDS } from '../domain/meals/macros';
import FOODS from './foods.json';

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

  it('have a named portion of at least 1 g', () => {
    const isValidPortion = ({ count, unit, pluralUnit, grams }) =>
      count > 0 && unit && pluralUnit && grams >= 1;

    expect(FOODS.filter(({ portion }) => !isValidPortion(portion))).toEqual([]);
  });

  it('include no FNDDS code of an alcoholic drink', () => {
    expect(FOODS.filter(({ usdaId }) => /^93\d{6}$/.test(usdaId))).toEqual([]);
  });
});
