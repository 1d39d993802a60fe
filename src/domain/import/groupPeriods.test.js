import { buildDripCsv } from '../../../test/builders/importFiles';
import { getSkipCounts, parseText } from '../../../test/drivers/importParser';

function parseBleedingDates(...dates) {
  return parseText(buildDripCsv(...dates.map((date) => ({ date }))));
}

describe('grouping days into periods', () => {
  it('merges days across two unlogged days', () => {
    expect(parseBleedingDates('2026-10-13', '2026-10-14', '2026-10-17').cycles).toEqual([
      { startDate: '2026-10-13', endDate: '2026-10-17' },
    ]);
  });

  it('splits at three unlogged days', () => {
    expect(parseBleedingDates('2026-10-17', '2026-10-13').cycles).toEqual([
      { startDate: '2026-10-13', endDate: '2026-10-13' },
      { startDate: '2026-10-17', endDate: '2026-10-17' },
    ]);
  });

  it('merges a repeated day', () => {
    expect(parseBleedingDates('2026-10-13', '2026-10-13').cycles).toHaveLength(1);
  });

  it('keeps a run of 10 days', () => {
    expect(
      parseBleedingDates('2026-10-01', '2026-10-04', '2026-10-07', '2026-10-10'),
    ).toMatchObject({
      cycles: [{ startDate: '2026-10-01', endDate: '2026-10-10' }],
      skipped: [],
    });
  });

  it('truncates and reports a run of 11 days', () => {
    const dates = ['2026-10-01', '2026-10-04', '2026-10-07', '2026-10-10', '2026-10-11'];

    expect(parseBleedingDates(...dates)).toMatchObject({
      cycles: [{ startDate: '2026-10-01', endDate: '2026-10-10' }],
      skipped: [{ kind: 'longPeriod', message: '1 period shortened to 10 days.' }],
    });
  });

  it('skips future days', () => {
    const result = parseBleedingDates('2027-01-08', '2027-01-10');

    expect(result.cycles).toEqual([{ startDate: '2027-01-08', endDate: '2027-01-08' }]);
    expect(getSkipCounts(result)).toEqual({ futureDate: 1 });
  });

  it('leaves a period that reaches today open', () => {
    expect(parseBleedingDates('2027-01-08', '2027-01-09').cycles).toEqual([
      { startDate: '2027-01-08', endDate: null },
    ]);
  });

  it('reports an invalid date', () => {
    expect(parseBleedingDates('2026-02-30').skipped).toMatchObject([
      { kind: 'invalidDate', example: 'For example, “2026-02-30” on line 2.' },
    ]);
  });
});
