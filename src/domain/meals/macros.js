import { calculateSum } from '../numbers';

// "Macros" are any object with `proteinG`, `carbsG` and `fatG`: a meal, an idea or 100 g of a food.

export const CALORIES_PER_GRAM = { proteinG: 4, carbsG: 4, fatG: 9 };
export const MACRO_FIELDS = Object.keys(CALORIES_PER_GRAM);

/** Returns macros in which each field is `getValue(field)`. */
export function buildMacros(getValue) {
  return Object.fromEntries(MACRO_FIELDS.map((field) => [field, getValue(field)]));
}

export function sumMacros(items) {
  return buildMacros((field) => calculateSum(items.map((item) => item[field])));
}

export function roundGrams(grams) {
  return Math.round(grams * 10) / 10;
}

export function calculateCalories(macros) {
  const calories = calculateSum(
    MACRO_FIELDS.map((field) => macros[field] * CALORIES_PER_GRAM[field]),
  );
  // Without `toFixed`, floating-point error would round some exact halves down.
  return Math.round(Number(calories.toFixed(6)));
}
