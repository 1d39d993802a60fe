import * as fc from 'fast-check';
import { createNumberSchema, formatCount, formatNumber, parseDecimal } from './numbers';

describe('parseDecimal', () => {
  it.each([
    ['65,5', 65.5],
    [' 65.5 ', 65.5],
    [',5', 0.5],
    ['65,', 65],
    ['0,125', 0.125],
  ])('parses %p as %p', (text, expectedValue) => {
    expect(parseDecimal(text)).toBe(expectedValue);
  });

  it.each(['1,2.5', '1e3', '-5', '0x10', 'Infinity', '1 000', '1,000', '.', ''])(
    'rejects %p',
    (text) => {
      expect(parseDecimal(text)).toBeNaN();
    },
  );

  it('parses every two-decimal number with either separator', () => {
    const property = fc.property(
      fc.nat(100_000),
      fc.constantFrom('.', ','),
      (hundredths, separator) => {
        const text = (hundredths / 100).toFixed(2).replace('.', separator);
        expect(parseDecimal(text)).toBe(hundredths / 100);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('createNumberSchema', () => {
  const decimalSchema = createNumberSchema({ min: 0, max: 1000 });

  it.each(['0', '1000', 47.5])('accepts %p', (input) => {
    expect(decimalSchema.validateSync(input)).toBe(Number(input));
  });

  it.each(['1000,5', '1e3', '', -1, null])('states the range for %p', (input) => {
    expect(() => decimalSchema.validateSync(input)).toThrow('Enter a number from 0 to 1000.');
  });

  it('names an ambiguous thousands comma', () => {
    expect(() => decimalSchema.validateSync('1,000')).toThrow('Leave out the thousands comma.');
  });

  it.each(['8,5', 8.5])('rejects the fraction %p if isInteger is set', (input) => {
    const schema = createNumberSchema({ min: 1, max: 200, isInteger: true });

    expect(() => schema.validateSync(input)).toThrow('Enter a whole number from 1 to 200.');
  });
});

describe('formatNumber', () => {
  it('rounds and groups thousands', () => {
    expect(formatNumber(3306.93)).toBe('3,307');
  });

  it('omits trailing zeros', () => {
    expect(formatNumber(47.5, 2)).toBe('47.5');
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 entries'],
    [1, '1 entry'],
  ])('formats %i as %p', (count, expectedText) => {
    expect(formatCount(count, 'entry', 'entries')).toBe(expectedText);
  });
});
