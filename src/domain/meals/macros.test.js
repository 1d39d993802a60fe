import { calculateCalories } from './macros';

describe('calculateCalories', () => {
  it('counts 4 kcal per gram of protein and carbs, and 9 per gram of fat', () => {
    expect(calculateCalories({ proteinG: 30, carbsG: 40, fatG: 10 })).toBe(370);
  });

  it('rounds up an exact half that floating point computes as less', () => {
    expect(calculateCalories({ proteinG: 0.1, carbsG: 0.1, fatG: 4.3 })).toBe(40);
  });
});
