import { formatDateRange, formatShortDate } from '../dateFormats';
import { getLaterDate, isValidDate } from '../dates';
import { RuleError } from '../RuleError';
import { countPeriodDays, getLastLoggedDate, MAX_PERIOD_LENGTH } from './period';

function validateDates({ startDate, endDate }, latestAllowedDate) {
  if (!isValidDate(startDate)) {
    throw new RuleError('invalidDate', 'Choose the day your period started.', 'startDate');
  }
  if (startDate > latestAllowedDate) {
    throw new RuleError('futureStart', 'A period can’t start in the future.', 'startDate');
  }
  if (endDate === null) {
    return;
  }
  if (!isValidDate(endDate)) {
    throw new RuleError('invalidDate', 'Choose the day your period ended.', 'endDate');
  }
  if (endDate < startDate) {
    const message = `A period can’t end before it starts. This one started on ${formatShortDate(startDate)}.`;
    throw new RuleError('endBeforeStart', message, 'endDate');
  }
  if (endDate > latestAllowedDate) {
    throw new RuleError('futureEnd', 'A period can’t end in the future.', 'endDate');
  }
  if (countPeriodDays(startDate, endDate) > MAX_PERIOD_LENGTH) {
    const message = `You can log up to ${MAX_PERIOD_LENGTH} days for one period. Choose an earlier end.`;
    throw new RuleError('tooLong', message, 'endDate');
  }
}

function validatePosition(cycle, otherCycles) {
  const overlappingCycle = otherCycles.find(
    (other) =>
      other.startDate <= getLastLoggedDate(cycle) && cycle.startDate <= getLastLoggedDate(other),
  );
  if (overlappingCycle) {
    const range = formatDateRange(overlappingCycle.startDate, getLastLoggedDate(overlappingCycle));
    const field = overlappingCycle.startDate > cycle.startDate ? 'endDate' : 'startDate';
    throw new RuleError('overlap', `That overlaps the period you logged for ${range}.`, field);
  }

  const latestCycle = otherCycles.at(-1);
  if (cycle.endDate === null && latestCycle?.startDate > cycle.startDate) {
    const message = 'Only your latest period can be ongoing. Choose the day this one ended.';
    throw new RuleError('openNotLatest', message, 'endDate');
  }
  if (latestCycle?.endDate === null && latestCycle.startDate < cycle.startDate) {
    const message = `First end the period that started on ${formatShortDate(latestCycle.startDate)}.`;
    throw new RuleError('previousOpen', message, 'startDate');
  }
}

/** Throws a RuleError if `cycle`, new or edited, cannot be saved among `cycles`. */
export function validatePeriod({ cycle, cycles, today }) {
  const storedCycle = cycles.find(({ id }) => id === cycle.id);
  // Westward travel can put a stored date ahead of today; it stays valid.
  const latestAllowedDate = storedCycle
    ? getLaterDate(today, getLastLoggedDate(storedCycle))
    : today;
  validateDates(cycle, latestAllowedDate);
  validatePosition(
    cycle,
    cycles.filter((other) => other !== storedCycle),
  );
}
