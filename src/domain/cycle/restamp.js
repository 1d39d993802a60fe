import { getMonth } from '../dates';
import { getRecordDate, mapRecords } from '../monthlyRecords';

/**
 * Returns the first month whose phases can differ between two `{ cycles, profile }` states, or
 * undefined if any month can. A changed start also changes the length of the cycle before it.
 */
export function findFirstAffectedMonth(previous, next) {
  const hasSameDefaults =
    previous.profile.avgCycleLength === next.profile.avgCycleLength &&
    previous.profile.avgPeriodLength === next.profile.avgPeriodLength;
  const changedIndex = next.cycles.findIndex((cycle, index) => cycle !== previous.cycles[index]);
  const unchangedCount = changedIndex === -1 ? next.cycles.length : changedIndex;
  if (!hasSameDefaults || unchangedCount === 0) {
    return undefined;
  }
  return getMonth(next.cycles[unchangedCount - 1].startDate);
}

/** Sets each record's `phase` to `getPhase` of its date, from `firstMonth` on. */
export function restampRecords(collection, getPhase, firstMonth) {
  function restampRecord(record) {
    const phase = getPhase(getRecordDate(record));
    return phase === record.phase ? record : { ...record, phase };
  }
  return mapRecords(collection, restampRecord, firstMonth);
}
