import { buildMeal } from '../../../test/builders/meals';
import { mealSchema } from './meal';

function validateMeal(overrides) {
  return mealSchema.validateSync(buildMeal(overrides));
}

describe('mealSchema', () => {
  it('computes calories from grams typed with a decimal comma', () => {
    expect(validateMeal({ proteinG: '30,5' })).toMatchObject({ proteinG: 30.5, calories: 372 });
  });

  it('computes missing calories', () => {
    expect(validateMeal({ calories: undefined }).calories).toBe(370);
  });

  it('keeps overridden calories', () => {
    expect(validateMeal({ caloriesOverridden: true, calories: '410' }).calories).toBe(410);
  });

  it.each([
    ['', 0],
    ['0', 0],
    ['500', 500],
  ])('reads "%s" as %d g', (text, expectedGrams) => {
    expect(validateMeal({ fatG: text }).fatG).toBe(expectedGrams);
  });

  it.each(['500.1', '-5', '1e3', '1,2.5', -1, null])('rejects %p as grams', (fatG) => {
    expect(() => validateMeal({ fatG })).toThrow('Enter a number from 0 to 500.');
  });

  it.each([
    [{ name: '  ' }, 'Give this meal a name.'],
    [{ name: 'a'.repeat(81) }, 'Use up to 80 characters.'],
    [{ date: '2027-02-30' }, 'Choose a date.'],
    [{ time: '24:00' }, 'Choose a time.'],
    [{ type: 'brunch' }, 'type must be one of'],
    [{ caloriesOverridden: true, calories: '' }, 'Enter a whole number from 0 to 9999.'],
  ])('rejects %j', (overrides, expectedMessage) => {
    expect(() => validateMeal(overrides)).toThrow(expectedMessage);
  });
});
