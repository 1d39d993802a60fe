/** The time proposed for a meal on a past day, where the current time says nothing. */
export const TYPICAL_MEAL_TIMES = {
  breakfast: '08:00',
  lunch: '13:00',
  snack: '16:00',
  dinner: '19:00',
};

const MAIN_MEAL_RANGES = [
  { type: 'breakfast', firstTime: '04:00', lastTime: '10:59' },
  { type: 'lunch', firstTime: '11:00', lastTime: '14:59' },
  { type: 'dinner', firstTime: '17:00', lastTime: '21:59' },
];

export function suggestMealType(time) {
  const range = MAIN_MEAL_RANGES.find(
    ({ firstTime, lastTime }) => time >= firstTime && time <= lastTime,
  );
  return range?.type ?? 'snack';
}
