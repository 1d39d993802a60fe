import {
  addDays,
  countDaysBetween,
  getWeekStart,
  isValidDate,
  listMonthWeeks,
  toInstant,
  toLocalDate,
} from './dates';

describe('toLocalDate', () => {
  it.each([
    ['America/Los_Angeles', '2026-06-01T22:30-07:00'],
    ['Asia/Tokyo', '2026-06-01T00:30+09:00'],
  ])('returns the date in %s, not the UTC date', (timeZone, timestamp) => {
    setTimeZone(timeZone);

    expect(toLocalDate(timestamp)).toBe('2026-06-01');
  });
});

describe('toInstant', () => {
  it('stays on the date when a daylight-saving change skips midnight', () => {
    setTimeZone('America/Santiago');

    expect(toLocalDate(toInstant('2026-09-06'))).toBe('2026-09-06');
  });
});

describe('countDaysBetween', () => {
  it('counts whole days across a daylight-saving change', () => {
    setTimeZone('America/New_York');

    expect(countDaysBetween('2026-03-01', '2026-03-09')).toBe(8);
  });
});

describe('addDays', () => {
  it('includes a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });
});

describe('getWeekStart', () => {
  it('returns the preceding Monday for a Sunday', () => {
    expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
  });
});

describe('listMonthWeeks', () => {
  it('pads the first week with null', () => {
    expect(listMonthWeeks('2027-01')[0]).toEqual([
      null,
      null,
      null,
      null,
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  });

  it.each([
    ['2027-02', 4],
    ['2026-08', 6],
  ])('splits %s into %i weeks', (month, expectedCount) => {
    expect(listMonthWeeks(month)).toHaveLength(expectedCount);
  });
});

describe('isValidDate', () => {
  it.each(['2026-02-30', '2026-1-5', '2026-01-05T00:00', '', null])('rejects %p', (value) => {
    expect(isValidDate(value)).toBe(false);
  });
});
