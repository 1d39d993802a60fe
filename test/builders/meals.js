import { buildCollection } from './collections';

/** Returns a 370 kcal lunch on 2027-01-09. Its id follows from its date and time. */
export function buildMeal({ date = '2027-01-09', time = '12:00', ...overrides } = {}) {
  return {
    id: `${date.replaceAll('-', '')}-${time.replace(':', '')}-4000-8000-000000000000`,
    date,
    time,
    type: 'lunch',
    name: 'Chicken wrap',
    proteinG: 30,
    carbsG: 40,
    fatG: 10,
    calories: 370,
    caloriesOverridden: false,
    phase: 'follicular',
    updatedAt: '2027-01-01T08:00:00.000Z',
    ...overrides,
  };
}

/** Returns a collection with one meal for each of `overridesList`. */
export function buildMeals(...overridesList) {
  return buildCollection(...overridesList.map(buildMeal));
}
