import { RuleError } from './RuleError';

/**
 * Throws a RuleError, whose message starts with `subject`, if `date` is after `today`. The record's
 * `storedDate` stays valid, because westward travel can put it ahead of `today`.
 */
export function validateRecordDate({ subject, date, storedDate, today, field = 'date' }) {
  if (date > today && date !== storedDate) {
    throw new RuleError('futureDate', `${subject} can’t be dated in the future.`, field);
  }
}
