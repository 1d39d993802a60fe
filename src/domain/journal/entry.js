import { array, number, object, string } from 'yup';
import { createOptionalTextSchema, createTextSchema, dateSchema } from '../fieldSchemas';
import { listRecordsOn } from '../monthlyRecords';
import { RuleError } from '../RuleError';
import { validateRecordDate } from '../validateRecordDate';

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
  date: dateSchema,
  mood: number().oneOf(MOODS, MOOD_MESSAGE).required(MOOD_MESSAGE),
  moodTags: array(string().trim().max(MAX_TAG_LENGTH).required())
    .max(MAX_TAG_COUNT, `Choose up to ${MAX_TAG_COUNT} tags.`)
    .default([]),
  promptId: string().max(64).nullable().default(null),
  promptAnswer: createOptionalTextSchema(MAX_ANSWER_LENGTH),
  text: createTextSchema(MAX_TEXT_LENGTH).default(''),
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

/** Throws a RuleError unless `entry` may be saved on its date. */
export function validateEntryDate({ entry, journalEntries, today }) {
  const storedEntry = findEntryOn(journalEntries, entry.date);
  if (storedEntry && storedEntry.id !== entry.id) {
    throw new RuleError('dateHasEntry', 'That day already has an entry. Choose another.', 'date');
  }
  validateRecordDate({
    subject: 'An entry',
    date: entry.date,
    storedDate: storedEntry?.date,
    today,
  });
}
