import { array, boolean, number, object, string } from 'yup';
import { createTextSchema, dateSchema, timestampSchema } from '../fieldSchemas';
import { createNumberSchema } from '../numbers';
import { WEIGHT_UNITS } from '../profile';
import { EQUIPMENT_LABELS, MUSCLE_GROUPS } from './exercises';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
export const REPS_RANGE = { min: 1, max: 200 };
export const WEIGHT_RANGE = { min: 0, max: 1000 };
export const SET_COUNT_RANGE = { min: 1, max: 999 };

const idSchema = string().required();
const nameSchema = createTextSchema(MAX_NAME_LENGTH).required('Enter a name.');
const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

/** What the user enters for a set. `reps` and `weight` may be numbers or typed text. */
export const setValuesSchema = object({
  reps: createNumberSchema({ ...REPS_RANGE, isInteger: true }),
  weight: createNumberSchema(WEIGHT_RANGE),
  unit: string().oneOf(WEIGHT_UNITS).required(),
});

const setSchema = setValuesSchema.shape({
  id: idSchema,
  exerciseId: idSchema,
  order: number().integer().min(0).required(),
});

/** A finished workout, without the `phase` and `updatedAt` that `stampRecord` adds. */
export const workoutSchema = object({
  id: idSchema,
  name: nameSchema,
  date: dateSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.test(
    'order',
    '${path} must not be before startedAt',
    (value, { parent }) => Date.parse(value) >= Date.parse(parent.startedAt),
  ),
  status: string().oneOf(['finished']).required(),
  note: noteSchema.nullable(),
  sets: array(setSchema).min(1).required(),
});

/** The fields of the workout editor other than its sets. */
export const workoutDetailsSchema = workoutSchema.pick(['name', 'date', 'note']).shape({
  startTime: string().required(),
  durationMinutes: createNumberSchema({ min: 0, max: 9999, isInteger: true }),
});

export const routineSchema = object({
  id: idSchema,
  name: nameSchema,
  exercises: array(
    object({
      exerciseId: idSchema,
      setCount: createNumberSchema({ ...SET_COUNT_RANGE, isInteger: true }),
    }),
  )
    .min(1)
    .required(),
});

export const customExerciseSchema = object({
  id: idSchema,
  name: nameSchema,
  muscleGroup: string().oneOf(MUSCLE_GROUPS).required(),
  equipment: string().oneOf(Object.keys(EQUIPMENT_LABELS)).nullable().default(null),
  howTo: noteSchema.default(''),
  isCustom: boolean().isTrue().default(true),
  isArchived: boolean().default(false),
});
