import { compareChronologically, getLaterDate } from '../dates';
import { listMonths, listRecordsOn } from '../monthlyRecords';
import { calculateSum } from '../numbers';
import { sumMacros } from './macros';

/** Ascending comparator by date, then time. */
export function compareMealTimes(first, second) {
  return compareChronologically(first.date + first.time, second.date + second.time);
}

/** Returns the meals of `date` in time order. Reads one month of the `meals` collection. */
export function listMealsOn(meals, date) {
  return listRecordsOn(meals, date).sort(compareMealTimes);
}

/** Returns the summed macros and `calories`, which were rounded or overridden per meal. */
export function calculateMealTotals(dayMeals) {
  const calories = calculateSum(dayMeals.map((meal) => meal.calories));
  return { ...sumMacros(dayMeals), calories };
}

/** Returns `today`, or the date of a meal that westward travel has put after it. */
export function getLastViewableDate(meals, today) {
  const [latestMonth] = listMonths(meals);
  return latestMonth ? getLaterDate(today, meals[latestMonth].at(-1).date) : today;
}
