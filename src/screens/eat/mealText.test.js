import { formatServing } from './mealText';

const EGG = { count: 1, unit: 'egg', pluralUnit: 'eggs', grams: 50 };
const RASHERS = { count: 2, unit: 'rasher', pluralUnit: 'rashers', grams: 16 };
const THIRD_CUP = { count: 0.333, unit: 'cup', pluralUnit: 'cups', grams: 62 };

describe('formatServing', () => {
  it.each([
    ['1 egg · 50\u00a0g', EGG, 50],
    ['2 eggs · 100\u00a0g', EGG, 100],
    ['1½ eggs · 75\u00a0g', EGG, 75],
    ['1 rasher · 8\u00a0g', RASHERS, 8],
    ['⅓ cup · 62\u00a0g', THIRD_CUP, 62],
    ['1 cup · 186\u00a0g', THIRD_CUP, 186],
    ['70\u00a0g', EGG, 70],
    ['1\u00a0g', THIRD_CUP, 1],
  ])('returns "%s"', (expectedText, portion, grams) => {
    expect(formatServing({ food: { portion }, grams })).toBe(expectedText);
  });
});
