import { addDays } from '../dates';
import { calculateCycleLength, getCompletedLength, listRecentLengths } from './cycleLength';

/** Summarizes the cycles that the prediction rests on. Returns null if there are none. */
export function summarizeRecentCycles(cycles) {
  const lengths = listRecentLengths(cycles);
  if (lengths.length === 0) {
    return null;
  }
  return {
    cycleCount: lengths.length,
    averageLength: calculateCycleLength(lengths),
    shortestLength: Math.min(...lengths),
    longestLength: Math.max(...lengths),
  };
}

/** Returns the likely start of the first unlogged period inside the completed `cycles[index]`. */
export function proposeMissedStartDate(cycles, index, profile) {
  const typicalLength = calculateCycleLength(listRecentLengths(cycles), profile.avgCycleLength);
  const gapLength = getCompletedLength(cycles, index);
  const cycleCount = Math.max(2, Math.round(gapLength / typicalLength));
  return addDays(cycles[index].startDate, Math.round(gapLength / cycleCount));
}
