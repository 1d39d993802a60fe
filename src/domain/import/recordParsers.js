import { array, object, string } from 'yup';
import { MAX_CYCLE_NOTE_LENGTH } from '../cycle/period';
import { timestampSchema } from '../fieldSchemas';
import { journalEntrySchema } from '../journal/entry';
import { mealSchema } from '../meals/meal';
import { photoDetailsSchema } from '../photos/photo';
import { INITIAL_UPLOAD_FIELDS } from '../photos/uploadState';
import { profileSettingsSchema } from '../profile';
import { reminderSettingsSchema } from '../reminders';
import {
  customExerciseSchema,
  routineSchema,
  setValuesSchema,
  workoutSchema,
} from '../workouts/schemas';

const ID_PATTERN = /^[\w-]{1,64}$/;

/** An id becomes part of a file path or a URL, or an object's key. */
function isValidId(value) {
  return typeof value === 'string' && ID_PATTERN.test(value) && !(value in Object.prototype);
}

const idSchema = string().test(isValidId);
const stampedFields = { id: idSchema, updatedAt: timestampSchema };

// `planPeriods` validates the dates, which depend on the stored periods.
const cycleSchema = object({
  id: idSchema,
  startDate: string().required(),
  endDate: string().nullable().defined(),
  note: string().max(MAX_CYCLE_NOTE_LENGTH).nullable().default(null),
});

function createParser(schema) {
  return (value) => schema.validateSync(value, { stripUnknown: true });
}

function hasDistinctIds(records) {
  return new Set(records.map(({ id }) => id)).size === records.length;
}

/** Validates each distinct set of values once: yup is slow without a JIT, and sets repeat. */
function createSetParser() {
  const valuesByKey = new Map();
  return ({ id, exerciseId, reps, weight, unit }, order) => {
    if (!isValidId(id) || !isValidId(exerciseId)) {
      throw new TypeError(`sets[${order}] has an invalid id or exerciseId`);
    }
    const key = JSON.stringify([reps, weight, unit]);
    if (!valuesByKey.has(key)) {
      valuesByKey.set(key, setValuesSchema.validateSync({ reps, weight, unit }));
    }
    return { id, exerciseId, order, ...valuesByKey.get(key) };
  };
}

function createWorkoutParser() {
  const parseSet = createSetParser();
  const parseFields = createParser(
    workoutSchema.shape({
      ...stampedFields,
      sets: array().min(1).required().test(hasDistinctIds),
    }),
  );
  return (value) => ({ note: null, ...parseFields(value), sets: value.sets.map(parseSet) });
}

function createPhotoParser() {
  const parseFields = createParser(photoDetailsSchema.shape(stampedFields));
  return (value) => ({ ...parseFields(value), localPath: null, ...INITIAL_UPLOAD_FIELDS });
}

/** Returns the profile fields that move between phones, or throws if one is invalid. */
export const parseProfile = createParser(
  profileSettingsSchema.concat(reminderSettingsSchema).shape({
    id: idSchema,
    createdAt: timestampSchema,
    weightUnitChangedAt: timestampSchema.nullable().default(null),
  }),
);

/**
 * Returns a parser for each store field that holds records. A parser applies the schema of typed
 * records, drops unknown fields and `phase`, and throws if the record is invalid.
 */
export function createRecordParsers() {
  return {
    cycles: createParser(cycleSchema),
    customExercises: createParser(customExerciseSchema.shape({ id: idSchema })),
    routines: createParser(
      routineSchema.test(({ exercises }) =>
        exercises.every(({ exerciseId }) => isValidId(exerciseId)),
      ),
    ),
    workouts: createWorkoutParser(),
    meals: createParser(mealSchema.shape(stampedFields)),
    journalEntries: createParser(journalEntrySchema.shape(stampedFields)),
    photos: createPhotoParser(),
  };
}
