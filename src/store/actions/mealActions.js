import { mealSchema } from '../../domain/meals/meal';
import { removeRecord, saveRecord } from '../../domain/monthlyRecords';
import { validateRecordDate } from '../../domain/validateRecordDate';
import { assertProAccess } from '../access';
import { stampRecord } from '../phaseStamping';

export function createMealActions(context) {
  const { store } = context;

  /** An edit passes `storedMeal`, the version that `values` replace. */
  function saveMeal(values, storedMeal) {
    assertProAccess(context);
    const { meals, today } = store.getState();
    const meal = mealSchema.validateSync(values, { stripUnknown: true });
    validateRecordDate({ subject: 'A meal', date: meal.date, storedDate: storedMeal?.date, today });
    store.setState({ meals: saveRecord(meals, stampRecord(context, meal), storedMeal) });
  }

  function deleteMeal(meal) {
    assertProAccess(context);
    store.setState({ meals: removeRecord(store.getState().meals, meal) });
  }

  /** Undoes `deleteMeal(meal)`. */
  function restoreMeal(meal) {
    saveMeal(meal, meal);
  }

  return { saveMeal, deleteMeal, restoreMeal };
}
