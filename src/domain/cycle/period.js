import { addDays, compareChronologically, countDaysBetween, getEarlierDate } from '../dates';
import { MIN_CYCLE_LENGTH } from './cycleLength';

// A cycle record stores the dates of the period that begins it. `cycles` is sorted by `startDate`.

export const MAX_PERIOD_LENGTH = 10;
export const MAX_CYCLE_NOTE_LENGTH = 1000;

export function countPeriodDays(startDate, endDate) {
  return countDaysBetween(startDate, endDate) + 1;
}

/** Returns the logged length of the period, or the typical length while it has no end. */
export function getPeriodLength({ startDate, endDate }, profile) {
  return endDate === null ? profile.avgPeriodLength : countPeriodDays(startDate, endDate);
}

export function getLastLoggedDate(cycle) {
  return cycle.endDate ?? cycle.startDate;
}

export function findOpenPeriod(cycles) {
  const latestCycle = cycles.at(-1);
  return latestCycle?.endDate === null ? latestCycle : null;
}

/** Returns whether a period that began on `startDate` could still be running on `today`. */
export function canBeOngoing(startDate, today) {
  return countPeriodDays(startDate, today) <= MAX_PERIOD_LENGTH;
}

/** Returns whether a period from `startDate` to `today` is longer than the typical length. */
export function isPastTypicalEnd({ startDate, profile, today }) {
  return countPeriodDays(startDate, today) > profile.avgPeriodLength;
}

function calculateEndDate(startDate, periodLength, nextStartDate) {
  const endDate = addDays(startDate, periodLength - 1);
  return nextStartDate ? getEarlierDate(endDate, addDays(nextStartDate, -1)) : endDate;
}

/** Returns the end of a period of typical length, capped to the day before `nextStartDate`. */
export function proposeEndDate({ startDate, profile, nextStartDate }) {
  return calculateEndDate(startDate, profile.avgPeriodLength, nextStartDate);
}

/** Returns the end of a period of maximum length, capped to the day before `nextStartDate`. */
export function getLatestEndDate(startDate, nextStartDate) {
  return calculateEndDate(startDate, MAX_PERIOD_LENGTH, nextStartDate);
}

/** Returns the end date for a new period: null if it may be ongoing, or else the proposed end. */
export function getInitialEndDate({ cycles, profile, startDate, today }) {
  const nextCycle = cycles.find((cycle) => cycle.startDate > startDate);
  if (!nextCycle && canBeOngoing(startDate, today)) {
    return null;
  }
  return proposeEndDate({ startDate, profile, nextStartDate: nextCycle?.startDate });
}

/** Returns another cycle that starts fewer than 21 days before or after `startDate`, or null. */
export function findNearbyCycle(cycles, { id, startDate }) {
  const earliestDate = addDays(startDate, -MIN_CYCLE_LENGTH);
  const latestDate = addDays(startDate, MIN_CYCLE_LENGTH);
  const nearbyCycle = cycles.find(
    (cycle) => cycle.id !== id && cycle.startDate > earliestDate && cycle.startDate < latestDate,
  );
  return nearbyCycle ?? null;
}

export function sortCycles(cycles) {
  return [...cycles].sort((first, second) =>
    compareChronologically(first.startDate, second.startDate),
  );
}
