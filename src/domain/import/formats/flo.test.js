import { getSkipCounts, parseFixture, parseText } from '../../../../test/drivers/importParser';

function parseRanges(...ranges) {
  const cycles = ranges.map(([start, end]) => ({ period_start_date: start, period_end_date: end }));
  return parseText(JSON.stringify({ operationalData: { cycles } }));
}

describe('Flo', () => {
  it('sorts the past periods and keeps their inclusive ends', () => {
    expect(parseFixture('flo.json').cycles).toEqual([
      { startDate: '2026-10-18', endDate: '2026-10-22' },
      { startDate: '2026-11-15', endDate: '2026-11-18' },
      { startDate: '2026-12-13', endDate: '2026-12-18' },
    ]);
  });

  it('reports predicted periods and missing ends', () => {
    expect(getSkipCounts(parseFixture('flo.json'))).toEqual({ futureDate: 1, missingEnd: 1 });
  });

  it('closes a past period without an end at the period length of the profile', () => {
    const { cycles } = parseFixture('flo.json', { profile: { avgPeriodLength: 3 } });

    expect(cycles[0].endDate).toBe('2026-10-20');
  });

  it('caps a missing end to the day before the next start', () => {
    const { cycles } = parseRanges(['2026-10-01'], ['2026-10-05', '2026-10-06']);

    expect(cycles[0].endDate).toBe('2026-10-04');
  });

  it('leaves a recent period without an end open', () => {
    expect(parseRanges(['2027-01-07']).cycles).toEqual([
      { startDate: '2027-01-07', endDate: null },
    ]);
  });

  it('leaves a period with a predicted end open', () => {
    const result = parseRanges(['2027-01-07', '2027-01-11']);

    expect(result.cycles).toEqual([{ startDate: '2027-01-07', endDate: null }]);
    expect(getSkipCounts(result)).toEqual({ futureEnd: 1 });
  });

  it('merges overlapping periods', () => {
    const { cycles } = parseRanges(['2026-10-01', '2026-10-06'], ['2026-10-02', '2026-10-03']);

    expect(cycles).toEqual([{ startDate: '2026-10-01', endDate: '2026-10-06' }]);
  });

  it.each([
    [[null, '2026-10-05'], 'invalidDate'],
    [['2026-10-01', 'soon'], 'invalidDate'],
    [['2026-10-05', '2026-10-01'], 'endBeforeStart'],
  ])('skips %j as %s', (range, kind) => {
    expect(parseRanges(range)).toMatchObject({ cycles: [], skipped: [{ kind, count: 1 }] });
  });
});
