import { MONTHS_PER_YEAR } from '../dates';
import { createImportError } from './importErrors';
import { getMonthNumber } from './monthNames';

export const MIN_YEAR = 1970;

const TIME_PATTERN = /(?:T|,?\s)(\d\d?):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?\s?([ap]m)?$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})$/;
const DAY_MONTH_NAME_PATTERN = /^(\d\d?)\.?[\s-](?:de )?([^\d\s.-]+)\.?[\s-](?:de )?(\d{4})$/;
const MONTH_NAME_DAY_PATTERN = /^([^\d\s.]+)\.?\s(\d\d?),?\s(\d{4})$/;
const TWO_DIGIT_YEAR_PATTERN = /^\d\d?[-/.](\d\d?|[a-z]{3})[-/.]\d\d$/i;
const SERIAL_NUMBER_PATTERN = /^\d{5}([.,]\d+)?$/;

function splitDateTime(text) {
  const timeMatch = TIME_PATTERN.exec(text);
  return { dateText: text.slice(0, timeMatch?.index).trim(), timeMatch };
}

/** Returns `[year, month, day]` as written, or an empty array for an unknown notation. */
function matchDateFields(dateText, fieldOrder) {
  const yearFirst = YEAR_FIRST_PATTERN.exec(dateText);
  if (yearFirst) {
    return yearFirst.slice(1);
  }
  const dayMonthName = DAY_MONTH_NAME_PATTERN.exec(dateText);
  if (dayMonthName) {
    return [dayMonthName[3], getMonthNumber(dayMonthName[2]), dayMonthName[1]];
  }
  const monthNameDay = MONTH_NAME_DAY_PATTERN.exec(dateText);
  if (monthNameDay) {
    return [monthNameDay[3], getMonthNumber(monthNameDay[1]), monthNameDay[2]];
  }
  const yearLast = YEAR_LAST_PATTERN.exec(dateText);
  if (yearLast && fieldOrder) {
    const [, first, second, year] = yearLast;
    return fieldOrder === 'dayFirst' ? [year, second, first] : [year, first, second];
  }
  return [];
}

function getTimeFields([, hour, minute, second = 0, meridiem]) {
  const hourOffset = meridiem?.toLowerCase() === 'pm' ? 12 : 0;
  return [meridiem ? (hour % 12) + hourOffset : hour, minute, second].map(Number);
}

/**
 * Parses a local date with an optional time into `{ date, secondOfDay, timestamp, hasTime }`, or
 * returns null. Only `timestamp` depends on the time zone.
 * A date such as 01/02/2024 needs a `fieldOrder` of `dayFirst` or `monthFirst`.
 */
function parseDateTime(text, fieldOrder) {
  const { dateText, timeMatch } = splitDateTime(text);
  const [year, month, day] = matchDateFields(dateText, fieldOrder).map(Number);
  const [hour, minute, second] = timeMatch ? getTimeFields(timeMatch) : [0, 0, 0];
  const utcDate = new Date(Date.UTC(year, month - 1, day));
  if (utcDate.getUTCMonth() !== month - 1 || year < MIN_YEAR || hour > 23) {
    return null;
  }
  return {
    date: utcDate.toISOString().slice(0, 10),
    secondOfDay: hour * 3600 + minute * 60 + second,
    timestamp: new Date(year, month - 1, day, hour, minute, second).getTime(),
    hasTime: timeMatch !== null,
  };
}

/** Returns the date that a JSON `value` starts with, or null. Its time and zone are ignored. */
export function parseDatePrefix(value) {
  return typeof value === 'string' ? (parseDateTime(value.slice(0, 10))?.date ?? null) : null;
}

/** Returns the field order that a day over 12 in `texts` proves; null without consistent proof. */
function detectFieldOrder(texts) {
  const matches = texts
    .map((text) => YEAR_LAST_PATTERN.exec(splitDateTime(text).dateText))
    .filter(Boolean);
  const isDayFirst = matches.some((match) => Number(match[1]) > MONTHS_PER_YEAR);
  const isMonthFirst = matches.some((match) => Number(match[2]) > MONTHS_PER_YEAR);
  if (isDayFirst === isMonthFirst) {
    return null;
  }
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}

function isAmbiguousDate(text, fieldOrder) {
  const { dateText } = splitDateTime(text);
  return (
    (fieldOrder === null && YEAR_LAST_PATTERN.test(dateText)) ||
    TWO_DIGIT_YEAR_PATTERN.test(dateText) ||
    SERIAL_NUMBER_PATTERN.test(dateText)
  );
}

/**
 * Returns a memoized `parseDateCell(text, line)` for the CSV file whose dates are `columnTexts`.
 * It returns as `parseDateTime` does, and throws a RuleError if `text` is ambiguous.
 */
export function createDateCellParser(columnTexts) {
  const fieldOrder = detectFieldOrder([...new Set(columnTexts)]);
  const resultsByText = new Map();
  return (text, line) => {
    if (!resultsByText.has(text)) {
      if (isAmbiguousDate(text, fieldOrder)) {
        throw createImportError('ambiguousDate', { line, value: text });
      }
      resultsByText.set(text, parseDateTime(text, fieldOrder));
    }
    return resultsByText.get(text);
  };
}
