import { getCompletedLength, isValidCycleLength } from '../cycle/cycleLength';
import { addDays } from '../dates';
import { memoizeByReference } from '../memoizeByReference';
import { listRecordsBetween } from '../monthlyRecords';

export const MAX_RECENT_CYCLE_COUNT = 12;
// The current cycle has no end, and westward travel can put one of its records ahead of today.
const MAX_DATE = '9999-12-31';

const listRecentCycles = memoizeByReference((cycles) => {
  const recentCycles = cycles.slice(-MAX_RECENT_CYCLE_COUNT);
  return recentCycles.map(({ startDate }, index) => {
    const length = getCompletedLength(recentCycles, index);
    return {
      startDate,
      lastDate: length === null ? MAX_DATE : addDays(startDate, length - 1),
      hasValidLength: isValidCycleLength(length),
    };
  });
});

/**
 * Returns `{ startDate, hasValidLength, records }` for each of the last 12 cycles, oldest first.
 * The last is the current cycle, which has no length yet.
 */
export function groupByRecentCycle(collection, cycles) {
  return listRecentCycles(cycles).map(({ startDate, lastDate, hasValidLength }) => ({
    startDate,
    hasValidLength,
    records: listRecordsBetween(collection, startDate, lastDate),
  }));
}
