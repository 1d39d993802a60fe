import FOODS from '../../data/foods.json';
import MEAL_IDEAS from '../../data/mealIdeas.json';
import { PHASES } from '../cycle/phase';
import { calculateSum } from '../numbers';
import { MACRO_FIELDS } from './macros';
import { listMealIdeas } from './mealIdeas';

const FOODS_BY_ID = new Map(FOODS.map((food) => [food.usdaId, food]));

describe('the bundled meal ideas', () => {
  it.each(MEAL_IDEAS)('$name has the macros of its ingredients, to the nearest gram', (idea) => {
    for (const field of MACRO_FIELDS) {
      const expectedGrams = calculateSum(
        idea.ingredients.map(({ usdaId, grams }) => (FOODS_BY_ID.get(usdaId)[field] * grams) / 100),
      );
      expect(Math.abs(idea[field] - expectedGrams)).toBeLessThanOrEqual(0.5);
    }
  });

  it('have unique ids', () => {
    expect(new Set(MEAL_IDEAS.map(({ id }) => id)).size).toBe(MEAL_IDEAS.length);
  });

  it('have a description and a method', () => {
    expect(MEAL_IDEAS.filter((idea) => !idea.description || idea.method.length === 0)).toEqual([]);
  });

  it('never call a day fertile or safe', () => {
    expect(JSON.stringify(MEAL_IDEAS)).not.toMatch(/fertile|\bsafe\b/i);
  });
});

describe.each(PHASES)('the %s ideas', (phase) => {
  const ideas = listMealIdeas({ phase });
  const vegetarianIdeas = listMealIdeas({ phase, isVegetarian: true });

  it('number at least 12', () => {
    expect(ideas.length).toBeGreaterThanOrEqual(12);
  });

  it('are at least half vegetarian', () => {
    expect(vegetarianIdeas.length / ideas.length).toBeGreaterThanOrEqual(0.5);
  });

  it('have a vegetarian idea of every type, so no filter is empty', () => {
    expect([...new Set(vegetarianIdeas.map(({ type }) => type))]).toEqual([
      'breakfast',
      'lunch',
      'dinner',
      'snack',
    ]);
  });
});

describe('listMealIdeas', () => {
  it('returns the luteal ideas while late', () => {
    const phases = listMealIdeas({ phase: 'late' }).map(({ phase }) => phase);

    expect([...new Set(phases)]).toEqual(['luteal']);
  });

  it('returns every idea without a phase', () => {
    expect(listMealIdeas({ phase: null })).toHaveLength(56);
  });
});
