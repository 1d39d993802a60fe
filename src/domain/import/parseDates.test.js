import { createDateCellParser } from './parseDates';

function parseFirstCell(...texts) {
  return createDateCellParser(texts)(texts[0], 2);
}

describe('createDateCellParser', () => {
  it.each([
    ['2026-03-02', '2026-03-02'],
    ['2026/3/2', '2026-03-02'],
    ['2 Sep 2025', '2025-09-02'],
    ['2 Sept 2025', '2025-09-02'],
    ['30 Abr 2026', '2026-04-30'],
    ['27 de jul. de 2026', '2026-07-27'],
    ['12 févr. 2024', '2024-02-12'],
    ['5. März 2024', '2024-03-05'],
    ['7 сент. 2024', '2024-09-07'],
    ['02-Mar-2026', '2026-03-02'],
    ['March 2, 2026', '2026-03-02'],
  ])('parses %s', (text, date) => {
    expect(parseFirstCell(text).date).toBe(date);
  });

  it.each([
    ['2026-03-02 18:05:10', '2026-03-02T09:05:10Z'],
    ['2026-03-02T18:05', '2026-03-02T09:05:00Z'],
    ['2 Mar 2026, 6:05 PM', '2026-03-02T09:05:00Z'],
    ['2 Mar 2026, 12:05 am', '2026-03-01T15:05:00Z'],
  ])('parses %s as local time', (text, instant) => {
    setTimeZone('Asia/Tokyo');

    expect(parseFirstCell(text).timestamp).toBe(Date.parse(instant));
  });

  it.each(['', 'soon', '2026-02-30', '2026-13-01', '0026-03-02', '2 Xyz 2026', '2026-03-02 24:10'])(
    'returns null for "%s"',
    (text) => {
      expect(parseFirstCell(text)).toBeNull();
    },
  );

  it('infers day-first order from another cell', () => {
    expect(parseFirstCell('01.02.2026 18:00', '13.02.2026 18:00').date).toBe('2026-02-01');
  });

  it('infers month-first order from another cell', () => {
    expect(parseFirstCell('1/2/2026', '1/13/2026').date).toBe('2026-01-02');
  });

  it.each(['01/02/2026', '01/02/2026 18:00', '24/02/26', '24-Feb-26', '46083.75'])(
    'refuses the ambiguous date %s',
    (text) => {
      expect(() => parseFirstCell(text)).toThrow(
        `“${text}” on line 2 could mean more than one day`,
      );
    },
  );

  it('refuses a column with both field orders', () => {
    expect(() => parseFirstCell('01/02/2026', '13/02/2026', '02/14/2026')).toThrow(
      expect.objectContaining({ kind: 'ambiguousDate' }),
    );
  });
});
