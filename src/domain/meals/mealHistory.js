import { memoizeByReference } from '../memoizeByReference';
import { listMonths } from '../monthlyRecords';
import { createNameSearch } from '../search';
import { compareMealTimes } from './dailyMeals';

const SUGGESTION_MONTH_COUNT = 3;
const SEARCH_MONTH_COUNT = 12;
const MAX_FREQUENT_COUNT = 5;
const MAX_RECENT_COUNT = 12;

// A "usage" is `{ meal, count }`: the latest meal of a name, and how often that name was logged.

function getNameKey(meal) {
  return meal.name.toLowerCase();
}

/** Merges the `usages` of each name. The input and the result are newest first. */
function mergeUsages(usages) {
  const usagesByName = new Map();
  for (const { meal, count } of usages) {
    const key = getNameKey(meal);
    const newerUsage = usagesByName.get(key) ?? { meal, count: 0 };
    usagesByName.set(key, { meal: newerUsage.meal, count: newerUsage.count + count });
  }
  return [...usagesByName.values()];
}

const listMonthUsages = memoizeByReference((monthMeals) => {
  const newestFirstMeals = [...monthMeals].sort(compareMealTimes).reverse();
  return mergeUsages(newestFirstMeals.map((meal) => ({ meal, count: 1 })));
});

/** Reads the latest `monthCount` months that have meals, so a long absence loses nothing. */
function listUsages(meals, monthCount) {
  const months = listMonths(meals).slice(0, monthCount);
  return mergeUsages(months.flatMap((month) => listMonthUsages(meals[month])));
}

/**
 * Returns meals to log again, one per name: the latest of `type`, the most frequent of `type`,
 * then the most recent of any type.
 */
export function listMealSuggestions(meals, type) {
  const usages = listUsages(meals, SUGGESTION_MONTH_COUNT);
  const typeUsages = usages.filter(({ meal }) => meal.type === type);
  const frequentUsages = [...typeUsages].sort((first, second) => second.count - first.count);
  const suggestedUsages = new Set([
    ...typeUsages.slice(0, 1),
    ...frequentUsages.slice(0, MAX_FREQUENT_COUNT),
    ...usages.slice(0, MAX_RECENT_COUNT),
  ]);
  return [...suggestedUsages].map(({ meal }) => meal);
}

const getHistorySearch = memoizeByReference((meals) =>
  createNameSearch(listUsages(meals, SEARCH_MONTH_COUNT).map(({ meal }) => meal)),
);

/** Returns the latest meal of each name that matches `query`. */
export function searchMealHistory(meals, query) {
  return getHistorySearch(meals)(query);
}
