import { formatDateRange, formatRelativeDate } from './dateFormats';

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-09', 'Today'],
    ['2027-01-08', 'Yesterday'],
    ['2027-01-06', 'Wed 6 Jan'],
    ['2026-12-30', '30 Dec 2026'],
  ])('formats %s as %p', (date, expectedText) => {
    expect(formatRelativeDate(date, '2027-01-09')).toBe(expectedText);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-24', '24 Jan'],
    ['2027-01-30', '24–30 Jan'],
    ['2027-02-03', '24 Jan – 3 Feb'],
  ])('formats the range to %s as %p', (endDate, expectedText) => {
    expect(formatDateRange('2027-01-24', endDate)).toBe(expectedText);
  });
});
