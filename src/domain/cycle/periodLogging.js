import { removeById } from '../lists';
import { findOpenPeriod, getInitialEndDate, proposeEndDate, sortCycles } from './period';
import { validatePeriod } from './periodValidation';

/** Returns `cycles` with `cycle` added or replaced. Throws a RuleError if it is invalid. */
export function upsertCycle({ cycles, cycle, today }) {
  validatePeriod({ cycle, cycles, today });
  return sortCycles([...removeById(cycles, cycle.id), cycle]);
}

/** Returns the open period that a start on `startDate` would close, with its proposed end. */
export function proposePeriodClosure({ cycles, profile, startDate }) {
  const openPeriod = findOpenPeriod(cycles);
  if (!openPeriod || openPeriod.startDate >= startDate) {
    return null;
  }
  const endDate = proposeEndDate({
    startDate: openPeriod.startDate,
    profile,
    nextStartDate: startDate,
  });
  return { ...openPeriod, endDate };
}

/**
 * Returns `cycles` with a new period from `startDate`. `closedPeriod`, if given, is the open
 * period with the end date that the user agreed to. Throws a RuleError if either is invalid.
 */
export function addPeriodStart({ cycles, profile, today, id, startDate, closedPeriod }) {
  const endDate = getInitialEndDate({ cycles, profile, startDate, today });
  const result = upsertCycle({
    cycles: cycles.map((cycle) => (cycle.id === closedPeriod?.id ? closedPeriod : cycle)),
    cycle: { id, startDate, endDate, note: null },
    today,
  });
  if (closedPeriod) {
    validatePeriod({ cycle: closedPeriod, cycles, today });
  }
  return result;
}
