import { countDaysBetween } from '../dates';
import { calculateMean } from '../numbers';

export const MIN_CYCLE_LENGTH = 21;
export const MAX_CYCLE_LENGTH = 45;
const MAX_AVERAGED_CYCLE_COUNT = 6;

export function isValidCycleLength(length) {
  return length !== null && length >= MIN_CYCLE_LENGTH && length <= MAX_CYCLE_LENGTH;
}

/** Returns the days from the start of `cycles[index]` to the next start; null for the last. */
export function getCompletedLength(cycles, index) {
  const nextCycle = cycles[index + 1];
  return nextCycle ? countDaysBetween(cycles[index].startDate, nextCycle.startDate) : null;
}

/** Returns the last six valid lengths among the cycles before `cycleIndex`, newest first. */
export function listRecentLengths(cycles, cycleIndex = cycles.length - 1) {
  const lengths = [];
  for (let index = cycleIndex - 1; index >= 0; index -= 1) {
    const length = getCompletedLength(cycles, index);
    if (isValidCycleLength(length)) {
      lengths.push(length);
    }
    if (lengths.length === MAX_AVERAGED_CYCLE_COUNT) {
      break;
    }
  }
  return lengths;
}

/** Returns the mean of `recentLengths` rounded half up, or `defaultLength` if there are none. */
export function calculateCycleLength(recentLengths, defaultLength) {
  return recentLengths.length === 0 ? defaultLength : Math.round(calculateMean(recentLengths));
}

/** Returns the length that the phases of `cycles[index]` are counted from. */
export function getPhaseCycleLength(cycles, index, profile) {
  const completedLength = getCompletedLength(cycles, index);
  if (isValidCycleLength(completedLength)) {
    return completedLength;
  }
  return calculateCycleLength(listRecentLengths(cycles, index), profile.avgCycleLength);
}
