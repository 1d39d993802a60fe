import { boolean, number, object, string } from 'yup';
import { isValidDate } from '../dates';
import { createNumberSchema } from '../numbers';
import { RuleError } from '../RuleError';
import { calculateCalories, MACRO_FIELDS } from './macros';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'];
export const MAX_MEAL_NAME_LENGTH = 80;

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** The grams of one macro in a meal. A blank field counts as 0. */
export const macroGramsSchema = createNumberSchema({ min: 0, max: 500 }).transform(
  (value, input) => (typeof input === 'string' && input.trim() === '' ? 0 : value),
);

const overriddenCaloriesSchema = createNumberSchema({ min: 0, max: 9999, isInteger: true });

function selectCaloriesSchema([caloriesOverridden, proteinG, carbsG, fatG], schema) {
  if (caloriesOverridden) {
    return overriddenCaloriesSchema;
  }
  const calories = calculateCalories({ proteinG, carbsG, fatG });
  return schema.transform(() => calories).default(calories);
}

/**
 * A meal without the `phase` and `updatedAt` that `stampRecord` adds. Numbers may be typed text.
 * Unless `caloriesOverridden` is true, `calories` is recomputed from the grams.
 */
export const mealSchema = object({
  id: string().required(),
  date: string().test('date', 'Choose a date.', isValidDate),
  time: string().required().matches(TIME_PATTERN, 'Choose a time.'),
  type: string().required().oneOf(MEAL_TYPES),
  name: string()
    .trim()
    .required('Give this meal a name.')
    .max(MAX_MEAL_NAME_LENGTH, `Use up to ${MAX_MEAL_NAME_LENGTH} characters.`),
  proteinG: macroGramsSchema,
  carbsG: macroGramsSchema,
  fatG: macroGramsSchema,
  caloriesOverridden: boolean().default(false),
  calories: number().when(['caloriesOverridden', ...MACRO_FIELDS], selectCaloriesSchema),
});

/** Throws a RuleError for a future `date`, unless it is `storedDate`, as after westward travel. */
export function validateMealDate({ date, storedDate, today }) {
  if (date > today && date !== storedDate) {
    throw new RuleError('futureDate', 'A meal can’t be dated in the future.', 'date');
  }
}
