import { PHASES } from '../../domain/cycle/phase';
import { isValidDate } from '../../domain/dates';
import { MOODS } from '../../domain/journal/entry';
import { MEAL_TYPES } from '../../domain/meals/meal';
import { profileSettingsSchema, WEIGHT_UNITS } from '../../domain/profile';
import { reminderSettingsSchema } from '../../domain/reminders';
import { isObject } from './storageFormat';

// A shape is a predicate, `[itemShape]` for a list, or an object with a shape for each property
// that screens rely on. The yup schemas would take seconds on ten years of records.

function matchesShape(value, shape) {
  if (typeof shape === 'function') {
    return shape(value);
  }
  if (Array.isArray(shape)) {
    return Array.isArray(value) && value.every((item) => matchesShape(item, shape[0]));
  }
  return isObject(value) && Object.keys(shape).every((key) => matchesShape(value[key], shape[key]));
}

const isString = (value) => typeof value === 'string';
const isNumber = (value) => typeof value === 'number';
const isStringOrNumber = (value) => isString(value) || isNumber(value);
const isTimestamp = (value) => isString(value) && !Number.isNaN(Date.parse(value));
const allowNull = (predicate) => (value) => value === null || predicate(value);
const allowOnly = (values) => (value) => values.includes(value);
const allowValuesOf = (shape) => (value) =>
  isObject(value) && matchesShape(Object.values(value), [shape]);

const profileSchema = profileSettingsSchema.concat(reminderSettingsSchema).strict();

const STAMPED_RECORD = { id: isString, phase: allowOnly([...PHASES, 'late', null]) };
const SET_VALUES = { reps: isNumber, weight: isNumber, unit: allowOnly(WEIGHT_UNITS) };
const WORKOUT = { id: isString, name: isString, date: isValidDate, startedAt: isTimestamp };
const ENTRY_VALUES = {
  date: isValidDate,
  moodTags: [isString],
  promptId: allowNull(isString),
  promptAnswer: allowNull(isString),
  text: isString,
};

const SHAPES_BY_FIELD_NAME = {
  cycles: [
    {
      id: isString,
      startDate: isValidDate,
      endDate: allowNull(isValidDate),
      note: allowNull(isString),
    },
  ],
  backupQueue: { localDeletionIds: [isString], remoteDeletionIds: [isString] },
  profile: (value) => profileSchema.isValidSync(value),
  entitlement: { expiresAt: allowNull(isTimestamp), checkedAt: isTimestamp },
  periodReminder: { cycleId: isString, fireAt: isTimestamp },
  customExercises: [{ id: isString, name: isString, muscleGroup: isString, howTo: isString }],
  routines: [
    { id: isString, name: isString, exercises: [{ exerciseId: isString, setCount: isNumber }] },
  ],
  workouts: [
    {
      ...STAMPED_RECORD,
      ...WORKOUT,
      endedAt: isTimestamp,
      note: allowNull(isString),
      sets: [{ ...SET_VALUES, id: isString, exerciseId: isString }],
    },
  ],
  meals: [
    {
      ...STAMPED_RECORD,
      date: isValidDate,
      time: isString,
      type: allowOnly(MEAL_TYPES),
      name: isString,
      proteinG: isNumber,
      carbsG: isNumber,
      fatG: isNumber,
      calories: isNumber,
    },
  ],
  journalEntries: [{ ...STAMPED_RECORD, ...ENTRY_VALUES, mood: allowOnly(MOODS) }],
  photos: [
    {
      ...STAMPED_RECORD,
      takenAt: isValidDate,
      album: isString,
      note: allowNull(isString),
      localPath: allowNull(isString),
      uploadState: allowOnly(['none', 'pending', 'uploaded', 'failed']),
    },
  ],
  activeWorkout: {
    ...WORKOUT,
    note: isString,
    lastSetAt: allowNull(isTimestamp),
    blocks: [
      {
        id: isString,
        exerciseId: isString,
        unit: SET_VALUES.unit,
        previousSets: [SET_VALUES],
        rows: [{ ...SET_VALUES, id: isString, reps: isStringOrNumber, weight: isStringOrNumber }],
      },
    ],
  },
  restTimer: {
    endsAt: allowNull(isTimestamp),
    pausedRemainingMs: allowNull(isNumber),
    extraSeconds: isNumber,
    defaultSeconds: isNumber,
    secondsByExerciseId: allowValuesOf(isNumber),
  },
  journalDrafts: allowValuesOf({ ...ENTRY_VALUES, mood: allowOnly([...MOODS, null]) }),
};

/** Checks every record of one stored `value`, which is too slow to do at each launch. */
export function hasStoredShape(fieldName, value) {
  const shape = SHAPES_BY_FIELD_NAME[fieldName];
  return !shape || matchesShape(value, shape);
}
