import { boolean, number, object, string } from 'yup';
import { createTextSchema, dateSchema, timeSchema } from '../fieldSchemas';
import { createNumberSchema } from '../numbers';
import { calculateCalories, MACRO_FIELDS } from './macros';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'];
export const MAX_MEAL_NAME_LENGTH = 80;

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
  date: dateSchema,
  time: timeSchema,
  type: string().required().oneOf(MEAL_TYPES),
  name: createTextSchema(MAX_MEAL_NAME_LENGTH).required('Give this meal a name.'),
  proteinG: macroGramsSchema,
  carbsG: macroGramsSchema,
  fatG: macroGramsSchema,
  caloriesOverridden: boolean().default(false),
  calories: number().when(['caloriesOverridden', ...MACRO_FIELDS], selectCaloriesSchema),
});
