import { number } from 'yup';

const INTEGER_PATTERN = /^\d+$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// The app displays one thousand as "1,000", so that input could mean either 1 or 1000.
const THOUSANDS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

const formatsByFractionDigits = [0, 1, 2].map(
  (maximumFractionDigits) => new Intl.NumberFormat('en-GB', { maximumFractionDigits }),
);

/** Parses an unsigned decimal with `,` or `.` as its mark. Returns NaN for any other `text`. */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText) || THOUSANDS_PATTERN.test(trimmedText)) {
    return NaN;
  }
  return Number(trimmedText.replace(',', '.'));
}

/** Parses an unsigned integer. Returns NaN for any other `text`. */
function parseInteger(text) {
  return INTEGER_PATTERN.test(text.trim()) ? Number(text) : NaN;
}

/** Returns a yup schema that accepts a number, or typed text, from `min` to `max`. */
export function createNumberSchema({ min, max, isInteger = false }) {
  const parseText = isInteger ? parseInteger : parseDecimal;
  const rangeMessage = `Enter a ${isInteger ? 'whole number' : 'number'} from ${min} to ${max}.`;
  const schema = number()
    .transform((value, input) => (typeof input === 'string' ? parseText(input) : value))
    .typeError(({ originalValue }) =>
      THOUSANDS_PATTERN.test(originalValue) ? 'Leave out the thousands comma.' : rangeMessage,
    )
    .required(rangeMessage)
    .min(min, rangeMessage)
    .max(max, rangeMessage);
  return isInteger ? schema.integer(rangeMessage) : schema;
}

/** "12,480", or "47.5" with `maxFractionDigits` of 1 or 2. */
export function formatNumber(value, maxFractionDigits = 0) {
  return formatsByFractionDigits[maxFractionDigits].format(value);
}

/** "1 day", "1,200 entries" */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

export function calculateSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMean(values) {
  return calculateSum(values) / values.length;
}

export function clampNumber(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

export function isInRange(value, { min, max }) {
  return value >= min && value <= max;
}
