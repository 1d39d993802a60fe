import FOODS from '../../data/foods.json';
import { memoizeByReference } from '../memoizeByReference';
import { isInRange } from '../numbers';
import { createNameSearch } from '../search';
import { parseFoodQuery } from './foodQuery';
import { roundGrams } from './macros';
import { convertToGrams } from './measures';
import { createServing, SERVING_GRAMS_RANGE } from './servings';

// The index is built by the first search instead of at launch.
const getNameSearch = memoizeByReference(createNameSearch);

/** The partial search finds chicken for "grilled chicken", which is not a bundled name. */
function listMatchingFoods(name) {
  const searchNames = getNameSearch(FOODS);
  const foods = searchNames(name);
  return foods.length > 0 ? foods : searchNames(name, { isPartial: true });
}

function createMeasuredServing(food, amount) {
  const grams = convertToGrams(amount, food.portion);
  const isValid = grams !== null && isInRange(grams, SERVING_GRAMS_RANGE);
  return isValid ? { food, grams: roundGrams(grams) } : createServing(food);
}

/**
 * Returns a serving of each food that matches `query`, best match first. It has the amount that
 * `query` states, or one portion if that amount is absent or does not apply to the food.
 */
export function searchServings(query) {
  const { name, amount } = parseFoodQuery(query);
  return listMatchingFoods(name).map((food) =>
    amount ? createMeasuredServing(food, amount) : createServing(food),
  );
}
