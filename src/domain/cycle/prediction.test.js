import { buildCycle, buildCycles } from '../../../test/builders/cycles';
import { PROFILE } from '../../../test/builders/state';
import { countDaysBetween } from '../dates';
import { predictNextPeriod } from './prediction';

function predictFromLengths(cycleLengths, profile = PROFILE) {
  const cycles = buildCycles('2026-01-01', cycleLengths);
  return predictNextPeriod({ cycles, profile, today: cycles.at(-1).startDate });
}

function predictOnDate(today) {
  return predictNextPeriod({ cycles: [buildCycle('2026-06-01')], profile: PROFILE, today });
}

describe('predictNextPeriod', () => {
  it('returns null without cycles', () => {
    expect(predictNextPeriod({ cycles: [], profile: PROFILE, today: '2026-06-01' })).toBeNull();
  });

  it('uses the profile default without a completed cycle', () => {
    expect(predictFromLengths([], { ...PROFILE, avgCycleLength: 30 }).startDate).toBe('2026-01-31');
  });

  it('excludes a length greater than 45 days', () => {
    expect(predictFromLengths([28, 56, 28]).startDate).toBe('2026-05-21');
  });

  it('includes lengths of exactly 21 and 45 days', () => {
    expect(predictFromLengths([20, 21, 45, 46]).recentLengths).toEqual([45, 21]);
  });

  it('rounds the mean half up', () => {
    expect(predictFromLengths([28, 29]).cycleLength).toBe(29);
  });

  it('averages lengths of 29, 35 and 32 days to 32', () => {
    expect(predictFromLengths([29, 35, 32]).cycleLength).toBe(32);
  });

  it('filters the lengths before taking the last six', () => {
    expect(predictFromLengths([45, 34, 28, 28, 60, 28, 28, 28]).cycleLength).toBe(29);
  });

  it.each([
    [[], 5],
    [[28], 5],
    [[28, 28], 4],
    [[28, 28, 28], 2],
    [[26, 28, 30], 2],
    [[29, 35, 32], 5],
    [[22, 45, 44], 7],
  ])('gives lengths %j a window of ± %i days', (cycleLengths, expectedRadius) => {
    const { earliestDate, startDate, latestDate } = predictFromLengths(cycleLengths);

    expect(countDaysBetween(earliestDate, startDate)).toBe(expectedRadius);
    expect(countDaysBetween(startDate, latestDate)).toBe(expectedRadius);
  });

  it('is not late on the last day of the cycle', () => {
    expect(predictOnDate('2026-06-28')).toMatchObject({ isLate: false, startDate: '2026-06-29' });
  });

  it('moves to tomorrow once late', () => {
    expect(predictOnDate('2026-06-29')).toMatchObject({ isLate: true, startDate: '2026-06-30' });
  });

  it('keeps the window centered on the due date while late', () => {
    expect(predictOnDate('2026-07-20')).toMatchObject({
      earliestDate: '2026-06-24',
      latestDate: '2026-07-04',
    });
  });
});
