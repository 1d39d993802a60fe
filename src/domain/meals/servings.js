import { object } from 'yup';
import { createNumberSchema } from '../numbers';
import { buildMacros, roundGrams, sumMacros } from './macros';
import { MAX_MEAL_NAME_LENGTH } from './meal';

// A "serving" is `{ food, grams }`: an amount of one bundled food.

export const SERVING_GRAMS_RANGE = { min: 1, max: 2000 };

const PROPER_NOUN_PATTERN = /^(Brazil|Brussels|English|Greek) /;

export const servingSchema = object({ grams: createNumberSchema(SERVING_GRAMS_RANGE) });

/** Returns one household portion of `food`. */
export function createServing(food) {
  return { food, grams: food.portion.grams };
}

export function calculateServingMacros({ food, grams }) {
  return buildMacros((field) => roundGrams((food[field] * grams) / 100));
}

/** Moves `macros` by the difference between two serving lists, which keeps manual corrections. */
export function applyServingChange(macros, previousServings, servings) {
  const previousTotal = sumMacros(previousServings.map(calculateServingMacros));
  const total = sumMacros(servings.map(calculateServingMacros));
  return buildMacros((field) =>
    Math.max(0, roundGrams(macros[field] + total[field] - previousTotal[field])),
  );
}

/** "Oats, banana and milk". A food's qualifiers, which follow a comma, are omitted. */
export function suggestMealName(servings) {
  const foodNames = new Set(servings.map(({ food }) => food.name.split(',')[0]));
  if (foodNames.size <= 1) {
    return servings[0]?.food.name ?? '';
  }
  const names = [...foodNames].map((name, index) =>
    index === 0 || PROPER_NOUN_PATTERN.test(name) ? name : name[0].toLowerCase() + name.slice(1),
  );
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`.slice(0, MAX_MEAL_NAME_LENGTH);
}
