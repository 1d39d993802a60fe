import { buildDripCsv } from '../../../../test/builders/importFiles';
import { getSkipCounts, parseFixture, parseText } from '../../../../test/drivers/importParser';

describe('drip', () => {
  it('reads bleeding days around notes with doubled quotes and line breaks', () => {
    expect(parseFixture('drip.csv').cycles).toEqual([
      { startDate: '2026-10-13', endDate: '2026-10-17' },
      { startDate: '2026-11-10', endDate: '2026-11-11' },
    ]);
  });

  it('counts spotting, excluded days and days without bleeding', () => {
    expect(getSkipCounts(parseFixture('drip.csv'))).toEqual({
      spotting: 1,
      excludedDay: 2,
      otherTracking: 1,
    });
  });

  it.each([{ 'bleeding.value': '4' }, { 'bleeding.exclude': 'WAHR' }])('reports %j', (row) => {
    expect(getSkipCounts(parseText(buildDripCsv(row)))).toEqual({ invalidFlow: 1 });
  });
});
