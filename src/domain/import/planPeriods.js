import { getLatestEndDate, proposeEndDate, sortCycles } from '../cycle/period';
import { upsertCycle } from '../cycle/periodLogging';

const SKIP_KINDS_BY_RULE = {
  overlap: 'overlappingPeriod',
  // `closeSupersededPeriod` leaves a period open only if it could reach the next one.
  openNotLatest: 'overlappingPeriod',
  previousOpen: 'afterOpenPeriod',
  futureStart: 'futureDate',
  futureEnd: 'futureDate',
};

/** A period that is open on one side is the same one, before or after she ended it. */
function isSamePeriod(first, second) {
  const hasSameEnd = first.endDate === second.endDate || !first.endDate || !second.endDate;
  return first.id === second.id || (first.startDate === second.startDate && hasSameEnd);
}

/** Gives an open `cycle` the typical length if a clearly separate period follows it. */
function closeSupersededPeriod(cycle, { cycles, profile }) {
  const { startDate, endDate } = cycle;
  const nextCycle = cycles.find((other) => other.startDate > startDate);
  if (endDate !== null || !nextCycle || nextCycle.startDate <= getLatestEndDate(startDate)) {
    return cycle;
  }
  return { ...cycle, endDate: proposeEndDate({ startDate, profile }) };
}

/** Returns those of `importedCycles` that can be added. A stored period is never changed. */
export function planPeriods(importedCycles, { storedCycles, profile, latestDate, report }) {
  let cycles = storedCycles;
  const additions = [];
  for (const importedCycle of sortCycles(importedCycles)) {
    if (cycles.some((cycle) => isSamePeriod(cycle, importedCycle))) {
      report.addItem('duplicate');
      continue;
    }
    const cycle = closeSupersededPeriod(importedCycle, { cycles, profile });
    const example = { value: cycle.startDate };
    try {
      cycles = upsertCycle({ cycles, cycle, today: latestDate });
    } catch (error) {
      report.addItem(SKIP_KINDS_BY_RULE[error.kind] ?? 'invalidRecord', example);
      continue;
    }
    additions.push(cycle);
    if (cycle !== importedCycle) {
      report.addItem('missingEnd', example);
    }
  }
  return additions;
}
