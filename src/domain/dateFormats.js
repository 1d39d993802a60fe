import { countDaysBetween, getMonth, toMoment } from './dates';

function isSameYear(firstDate, secondDate) {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/** "9 Jan" */
export function formatShortDate(date) {
  return toMoment(date).format('D MMM');
}

/** "9 Jan 2027" */
export function formatFullDate(date) {
  return toMoment(date).format('D MMM YYYY');
}

/** "Saturday, 9 January" */
export function formatLongDate(date) {
  return toMoment(date).format('dddd, D MMMM');
}

/** "Sat 9" */
export function formatDayOfMonth(date) {
  return toMoment(date).format('ddd D');
}

/** "S" */
export function formatWeekdayInitial(date) {
  return toMoment(date).format('dd')[0];
}

/** "January 2027" */
export function formatMonth(month) {
  return toMoment(`${month}-01`).format('MMMM YYYY');
}

/** "Today", "Yesterday", "Wed 6 Jan", or "30 Dec 2026" in another year. */
export function formatRelativeDate(date, today) {
  if (date === today) {
    return 'Today';
  }
  if (countDaysBetween(date, today) === 1) {
    return 'Yesterday';
  }
  return isSameYear(date, today) ? toMoment(date).format('ddd D MMM') : formatFullDate(date);
}

/** "24–30 Jan", "30 Jan – 3 Feb", or "9 Jan" for a single day. */
export function formatDateRange(startDate, endDate) {
  if (startDate === endDate) {
    return formatShortDate(startDate);
  }
  if (getMonth(startDate) === getMonth(endDate)) {
    return `${toMoment(startDate).date()}–${formatShortDate(endDate)}`;
  }
  return `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
}
