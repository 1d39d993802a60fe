import {
  canBeOngoing,
  countPeriodDays,
  getInitialEndDate,
  getLastLoggedDate,
  getLatestEndDate,
  MAX_PERIOD_LENGTH,
  sortCycles,
} from '../cycle/period';
import { countDaysBetween, getLaterDate } from '../dates';

const MAX_UNLOGGED_DAY_COUNT = 2;

function mergeRanges(ranges) {
  const periods = [];
  for (const { startDate, endDate } of sortCycles(ranges)) {
    const period = periods.at(-1);
    const lastDate = period && getLastLoggedDate(period);
    if (!period || countDaysBetween(lastDate, startDate) > MAX_UNLOGGED_DAY_COUNT + 1) {
      periods.push({ startDate, endDate });
    } else if (period.endDate !== null || endDate !== null) {
      period.endDate = getLaterDate(lastDate, endDate ?? startDate);
    }
  }
  return periods;
}

function resolveEndDate({ startDate, endDate }, periods, { today, profile, report }) {
  if (endDate === null) {
    const initialEndDate = getInitialEndDate({ cycles: periods, profile, startDate, today });
    if (initialEndDate !== null) {
      report.addItem('missingEnd', { value: startDate });
    }
    return initialEndDate;
  }
  if (endDate >= today && canBeOngoing(startDate, today)) {
    if (endDate > today) {
      report.addItem('futureEnd', { value: endDate });
    }
    return null;
  }
  if (countPeriodDays(startDate, endDate) > MAX_PERIOD_LENGTH) {
    report.addItem('longPeriod', { value: `${startDate} to ${endDate}` });
    return getLatestEndDate(startDate);
  }
  return endDate;
}

/**
 * Groups `ranges` of bleeding days into valid periods, oldest first. A period that reaches today
 * is left open.
 *
 * @param {{ startDate: string, endDate: string | null, line?: number }[]} ranges
 */
export function groupPeriods(ranges, context) {
  const pastRanges = [];
  for (const range of ranges) {
    if (range.startDate > context.today) {
      context.report.addItem('futureDate', { line: range.line, value: range.startDate });
    } else {
      pastRanges.push(range);
    }
  }
  const periods = mergeRanges(pastRanges);
  return periods.map((period) => ({
    startDate: period.startDate,
    endDate: resolveEndDate(period, periods, context),
  }));
}

/**
 * Groups `days` into periods. A day has its parsed `date` (null if invalid), a `kind` that is
 * `bleeding` or a kind of the skip report, and the `rawDate`, `rawFlow` and `line` for examples.
 */
export function groupDays(days, context) {
  const ranges = [];
  for (const { date, kind, rawDate, rawFlow, line } of days) {
    if (date === null) {
      context.report.addItem('invalidDate', { line, value: rawDate });
    } else if (kind === 'bleeding') {
      ranges.push({ startDate: date, endDate: date, line });
    } else if (kind === 'invalidFlow') {
      context.report.addItem(kind, { line, value: rawFlow });
    } else {
      context.report.addItem(kind);
    }
  }
  return groupPeriods(ranges, context);
}
