import { array, number, object, string } from 'yup';
import { isValidDate } from '../dates';
import { listRecordsOn } from '../monthlyRecords';
import { RuleError } from '../RuleError';

export const MOOD_LABELS = { 1: 'Awful', 2: 'Low', 3: 'Okay', 4: 'Good', 5: 'Great' };
export const MOODS = [1, 2, 3, 4, 5];
export const MAX_MOOD = 5;

// These limits keep a month of entries far below the 2 MB that Android can read from one key.
export const MAX_TEXT_LENGTH = 5000;
export const MAX_ANSWER_LENGTH = 1000;
export const MAX_TAG_LENGTH = 24;
const MAX_TAG_COUNT = 30;

const MOOD_MESSAGE = 'Choose a mood to save this entry.';

/** A journal entry without the `phase` and `updatedAt` that it is stamped with. */
export const journalEntrySchema = object({
  id: string().max(64).required(),
  date: string().required().test('date', 'Choose a valid date.', isValidDate),
  mood: number().oneOf(MOODS, MOOD_MESSAGE).required(MOOD_MESSAGE),
  moodTags: array(string().trim().max(MAX_TAG_LENGTH).required())
    .max(MAX_TAG_COUNT, `Choose up to ${MAX_TAG_COUNT} tags.`)
    .default([]),
  promptId: string().max(64).nullable().default(null),
  promptAnswer: string()
    .trim()
    .transform((answer) => answer || null)
    .max(MAX_ANSWER_LENGTH, 'This answer is too long to save.')
    .nullable()
    .default(null),
  text: string().trim().max(MAX_TEXT_LENGTH, 'This text is too long to save.').default(''),
});

export function findEntryOn(journalEntries, date) {
  return listRecordsOn(journalEntries, date)[0] ?? null;
}

/** Returns `values` as a valid entry, or throws a RuleError that names the invalid field. */
export function parseEntry(values) {
  try {
    return journalEntrySchema.validateSync(values, { stripUnknown: true });
  } catch (error) {
    throw new RuleError('invalidEntry', error.message, error.path);
  }
}

/** Throws a RuleError unless `entry` may be saved on its date. A stored date is always valid. */
export function validateEntryDate({ entry, journalEntries, today }) {
  const storedEntry = findEntryOn(journalEntries, entry.date);
  if (storedEntry && storedEntry.id !== entry.id) {
    throw new RuleError('dateHasEntry', 'That day already has an entry. Choose another.', 'date');
  }
  if (!storedEntry && entry.date > today) {
    throw new RuleError('futureDate', 'An entry can’t be dated in the future.', 'date');
  }
}
