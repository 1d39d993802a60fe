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

const FRACTIONS = [
  { value: 0, symbol: '' },
  { value: 1 / 4, symbol: '¼' },
  { value: 1 / 3, symbol: '⅓' },
  { value: 1 / 2, symbol: '½' },
  { value: 2 / 3, symbol: '⅔' },
  { value: 3 / 4, symbol: '¾' },
];
const FRACTION_TOLERANCE = 0.01;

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

function formatGrams(grams) {
  return `${formatNumber(grams, 1)}\u00a0g`;
}

/** "2", "½" or "1½". Returns an empty string if `count` has no such form. */
function formatMixedNumber(count) {
  const integerPart = Math.floor(count + FRACTION_TOLERANCE);
  const fraction = FRACTIONS.find(
    ({ value }) => Math.abs(count - integerPart - value) <= FRACTION_TOLERANCE,
  );
  return fraction ? `${integerPart || ''}${fraction.symbol}` : '';
}

/** "2 eggs · 100 g", "½ cup · 40 g", or "70 g" if that is no household amount. */
export function formatServing({ food: { portion }, grams }) {
  const count = (grams / portion.grams) * portion.count;
  const countText = formatMixedNumber(count);
  const unit = count > 1 + FRACTION_TOLERANCE ? portion.pluralUnit : portion.unit;
  return countText ? `${countText} ${unit} · ${formatGrams(grams)}` : formatGrams(grams);
}
