import { MACRO_STYLES } from '../../components/meals/macroStyles';
import { formatNumber } from '../../domain/numbers';

export const MEAL_TYPE_STYLES = {
  breakfast: { label: 'Breakfast', icon: 'cafe' },
  lunch: { label: 'Lunch', icon: 'restaurant' },
  dinner: { label: 'Dinner', icon: 'moon' },
  snack: { label: 'Snack', icon: 'nutrition' },
};

export const DIET_STYLES = {
  vegetarian: { label: 'Vegetarian', icon: 'leaf' },
  fish: { label: 'Fish or seafood', icon: 'fish' },
  meat: { label: 'Meat', icon: 'restaurant' },
};

/** "P 28 · C 62 · F 14", which wraps as one word. */
export function formatMacros(macros) {
  return MACRO_STYLES.map(
    ({ field, label }) => `${label[0]}\u00a0${formatNumber(macros[field])}`,
  ).join('\u00a0·\u00a0');
}

/** "Protein 28 g, Carbs 62 g, Fat 14 g", for a screen reader. */
export function formatSpokenMacros(macros) {
  return MACRO_STYLES.map(({ field, label }) => `${label} ${formatNumber(macros[field])} g`).join(
    ', ',
  );
}

export function formatGrams(grams) {
  return `${formatNumber(grams, 1)}\u00a0g`;
}

/** "1 egg · 50 g", "2 × 1 egg · 100 g", or "70 g" if that is not a whole number of portions. */
export function formatServing({ food, grams }) {
  const portionCount = grams / food.portion.grams;
  if (!Number.isInteger(portionCount)) {
    return formatGrams(grams);
  }
  const multiplier = portionCount === 1 ? '' : `${portionCount} × `;
  return `${multiplier}${food.portion.label} · ${formatGrams(grams)}`;
}
