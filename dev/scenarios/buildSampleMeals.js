import { toInstant, toLocalTime } from '../../src/domain/dates';
import { buildMacros, calculateCalories } from '../../src/domain/meals/macros';
import { addRecords } from '../../src/domain/monthlyRecords';

function buildDish(name, proteinG, carbsG, fatG) {
  return { name, proteinG, carbsG, fatG };
}

const BREAKFASTS = [
  buildDish('Yoghurt, oats and berries', 26, 60, 12),
  buildDish('Porridge with banana', 17, 72, 11),
  buildDish('Eggs on toast', 22, 33, 17),
  buildDish('Peanut butter bagel', 18, 62, 17),
];
const LUNCHES = [
  buildDish('Chicken wrap', 38, 56, 16),
  buildDish('Salmon rice bowl', 36, 70, 19),
  buildDish('Lentil soup and bread', 25, 76, 10),
  buildDish('Tuna jacket potato', 33, 68, 13),
  buildDish('Falafel salad', 19, 58, 22),
];
const DINNERS = [
  buildDish('Spaghetti bolognese', 38, 84, 19),
  buildDish('Tofu stir-fry', 30, 78, 18),
  buildDish('Chicken curry and rice', 42, 86, 20),
  buildDish('Bean chilli', 27, 92, 12),
  buildDish('Cod, potatoes and peas', 39, 64, 11),
  buildDish('Pizza with friends', 36, 108, 34),
];
const SNACKS = [
  buildDish('Protein shake', 28, 16, 5),
  buildDish('Apple and almonds', 6, 30, 14),
  buildDish('Latte and a biscuit', 10, 26, 8),
  buildDish('Hummus and pitta', 8, 37, 6),
  buildDish('Banana', 1, 27, 0),
];

// The probabilities sum to 4.1 meals a day, or about 1,500 a year.
const DAILY_SLOTS = [
  { type: 'breakfast', hour: '07', probability: 0.98, dishes: BREAKFASTS },
  { type: 'snack', hour: '10', probability: 0.35, dishes: SNACKS },
  { type: 'lunch', hour: '12', probability: 0.98, dishes: LUNCHES },
  { type: 'snack', hour: '16', probability: 0.82, dishes: SNACKS },
  { type: 'dinner', hour: '19', probability: 0.97, dishes: DINNERS },
];

function drawMeal({ type, hour, dishes }, random) {
  const dish = random.drawItem(dishes);
  const portionScale = random.drawItem([0.9, 1, 1, 1.1, 1.2]);
  const macros = buildMacros((field) => Math.round(dish[field] * portionScale));
  return {
    id: random.drawUuid(),
    time: `${hour}:${random.drawItem(['10', '20', '30', '45', '55'])}`,
    type,
    name: dish.name,
    ...macros,
    calories: calculateCalories(macros),
    caloriesOverridden: false,
  };
}

/** Today has only the meals up to the clock's time. */
export function buildSampleMeals({ dates, getPhase, random, services }) {
  const today = dates.at(-1);
  const currentTime = toLocalTime(services.clock.getNow());
  const meals = dates.flatMap((date) => {
    const dayFields = { date, phase: getPhase(date), updatedAt: toInstant(date).toISOString() };
    return DAILY_SLOTS.filter(({ probability }) => random.drawFraction() < probability)
      .map((slot) => ({ ...drawMeal(slot, random), ...dayFields }))
      .filter(({ time }) => date < today || time <= currentTime);
  });
  return { meals: addRecords({}, meals) };
}
