import { parseDecimal } from '../numbers';
import { findMeasure } from './measures';

// A fraction such as "1 1/2", a number, a percentage as in "2% milk", or a word.
const TOKEN_PATTERN = /(\d+ +)?\d+\/\d+|\d*[.,]?\d+%?|[^\s\d,]+/g;
const FRACTION_PATTERN = /^(\d+ +)?(\d+)\/(\d+)$/;
const STOP_WORDS = ['a', 'an', 'and', 'of', 'with', 'x', '×', 'small', 'medium', 'large'];
const COUNTS_BY_WORD = new Map(
  Object.entries({ half: 0.5, one: 1, two: 2, three: 3, four: 4, five: 5, six: 6 }),
);

/** Returns NaN if `token` is not a count. */
function parseCount(token) {
  const fractionMatch = FRACTION_PATTERN.exec(token);
  if (!fractionMatch) {
    return COUNTS_BY_WORD.get(token) ?? parseDecimal(token);
  }
  const [, integerPart = 0, numerator, denominator] = fractionMatch;
  return Number(integerPart) + numerator / denominator;
}

function isCount(token) {
  return FRACTION_PATTERN.test(token) || !Number.isNaN(parseCount(token));
}

/**
 * Splits a query such as "2 slices of toast" or "chicken 150g" into `{ name, amount }`. `amount`
 * is `{ count, measure }`, or null if the query states neither.
 */
export function parseFoodQuery(query) {
  const tokens = query.toLowerCase().replace('½', ' 1/2').match(TOKEN_PATTERN) ?? [];
  const words = tokens.filter((token) => !isCount(token) && !STOP_WORDS.includes(token));
  // The last amount applies, so "2 slices of ham, 60 g" is 60 g.
  const count = tokens.filter(isCount).map(parseCount).at(-1);
  const measure = words.map(findMeasure).filter(Boolean).at(-1);
  // Without a count or "of", a measure may be a prefix of a name, as "bag" is of "bagel".
  if (count === undefined && !(measure && tokens.includes('of'))) {
    return { name: words.join(' '), amount: null };
  }
  const isMeasureName = words.length === 1 && measure?.isCountable; // As in "2 rashers".
  const nameWords = words.filter((word) => isMeasureName || !findMeasure(word));
  return { name: nameWords.join(' '), amount: { count: count ?? 1, measure } };
}
