import { buildCycles } from '../../../test/builders/cycles';
import { PROFILE } from '../../../test/builders/state';
import { proposeMissedStartDate, summarizeRecentCycles } from './history';

describe('summarizeRecentCycles', () => {
  it('summarizes only valid lengths', () => {
    expect(summarizeRecentCycles(buildCycles('2026-01-01', [26, 56, 31]))).toEqual({
      cycleCount: 2,
      averageLength: 29,
      shortestLength: 26,
      longestLength: 31,
    });
  });

  it('returns null without a completed cycle', () => {
    expect(summarizeRecentCycles(buildCycles('2026-01-01', []))).toBeNull();
  });
});

describe('proposeMissedStartDate', () => {
  it.each([58, 87])('divides a gap of %i days into cycles of equal length', (gapLength) => {
    expect(proposeMissedStartDate(buildCycles('2026-01-01', [gapLength]), 0, PROFILE)).toBe(
      '2026-01-30',
    );
  });
});
