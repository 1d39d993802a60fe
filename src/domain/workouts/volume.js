import { calculateSum } from '../numbers';

const KILOGRAMS_PER_UNIT = { kg: 1, lb: 0.45359237 };

/** Returns the weight of `set` in `unit`, unrounded. */
export function convertWeight(set, unit) {
  if (set.unit === unit) {
    return set.weight;
  }
  return (set.weight * KILOGRAMS_PER_UNIT[set.unit]) / KILOGRAMS_PER_UNIT[unit];
}

/** Returns the sum of reps × weight over `sets` in `unit`, unrounded. */
export function calculateVolume(sets, unit) {
  return calculateSum(sets.map((set) => set.reps * convertWeight(set, unit)));
}

export function getOtherUnit(unit) {
  return unit === 'kg' ? 'lb' : 'kg';
}
