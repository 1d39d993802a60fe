import moment from 'moment';

// A "date" is a local `YYYY-MM-DD` string, a "month" is `YYYY-MM` and a "time" is `HH:mm`.
// All three compare correctly as strings. An "instant" is a Date or an ISO timestamp.

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

/**
 * Returns `date` as a UTC moment, so that no daylight-saving change affects arithmetic on it.
 * `Date.parse` is several times faster than moment's string parser.
 */
export function toMoment(date) {
  return moment.utc(Date.parse(date));
}

/** Returns the number of days from 1970-01-01 to `date`. It is fast enough to call per record. */
export function toEpochDay(date) {
  return Date.parse(date) / MS_PER_DAY;
}

export function toLocalDate(instant) {
  return moment(new Date(instant)).format(DATE_FORMAT);
}

export function toLocalTime(instant) {
  return moment(new Date(instant)).format(TIME_FORMAT);
}

/** Returns the Date at which the local clock shows `time` on `date`. */
export function toInstant(date, time = '00:00') {
  return moment(`${date}T${time}`).toDate();
}

/** `Date` rolls 30 February over into March, so the result is compared with `value`. */
export function isValidDate(value) {
  return (
    typeof value === 'string' &&
    new Date(value).toJSON() === `${value}T00:00:00.000Z` &&
    value.length === DATE_FORMAT.length
  );
}

export function addDays(date, dayCount) {
  return toMoment(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns `laterDate` minus `earlierDate` in days; negative if they are in reverse order. */
export function countDaysBetween(earlierDate, laterDate) {
  return toEpochDay(laterDate) - toEpochDay(earlierDate);
}

export function getEarlierDate(firstDate, secondDate) {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** Ascending comparator for dates, months, times and ISO timestamps. */
export function compareChronologically(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date) {
  return toMoment(date).startOf('isoWeek').format(DATE_FORMAT);
}

export function listWeekDates(weekStart) {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function addMonths(month, monthCount) {
  return toMoment(`${month}-01`).add(monthCount, 'months').format('YYYY-MM');
}

/** Returns the Monday-to-Sunday rows of `month`, with `null` for the days of other months. */
export function listMonthWeeks(month) {
  const weeks = [];
  let weekStart = getWeekStart(`${month}-01`);
  while (getMonth(weekStart) <= month) {
    weeks.push(listWeekDates(weekStart).map((date) => (getMonth(date) === month ? date : null)));
    weekStart = addDays(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
}
