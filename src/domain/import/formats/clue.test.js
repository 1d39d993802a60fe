import { getSkipCounts, parseFixture, parseText } from '../../../../test/drivers/importParser';

describe('Clue backup', () => {
  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'keeps the written dates in %s',
    (timeZone) => {
      setTimeZone(timeZone);

      expect(parseFixture('clue.cluedata').cycles).toEqual([
        { startDate: '2026-02-01', endDate: '2026-02-03' },
        { startDate: '2026-03-01', endDate: '2026-03-01' },
      ]);
    },
  );

  it('counts spotting and days without a period', () => {
    expect(getSkipCounts(parseFixture('clue.cluedata'))).toEqual({ spotting: 1, otherTracking: 1 });
  });

  it('reports an unknown flow', () => {
    expect(parseText('{"data":[{"day":"2026-02-01","period":"other"}]}').skipped).toMatchObject([
      { kind: 'invalidFlow', example: 'For example, “other”.' },
    ]);
  });
});

describe('Clue measurements', () => {
  it('groups the period entries, oldest first', () => {
    expect(parseFixture('clue-measurements.json').cycles).toEqual([
      { startDate: '2026-01-06', endDate: '2026-01-07' },
      { startDate: '2026-02-03', endDate: '2026-02-03' },
    ]);
  });

  it('counts entries of other types', () => {
    expect(getSkipCounts(parseFixture('clue-measurements.json'))).toEqual({ otherTracking: 1 });
  });
});
