import { buildCycle } from '../../../test/builders/cycles';
import { PROFILE } from '../../../test/builders/state';
import { findNearbyCycle, getInitialEndDate } from './period';

const CYCLES = [buildCycle('2026-05-01')];

describe('getInitialEndDate', () => {
  it.each([
    ['leaves a period open on day 10', '2026-06-11', null],
    ['closes a period on day 11 at the typical length', '2026-06-10', '2026-06-14'],
    ['ends an earlier period before the next start', '2026-04-28', '2026-04-30'],
  ])('%s', (_description, startDate, expectedDate) => {
    expect(
      getInitialEndDate({ cycles: CYCLES, profile: PROFILE, startDate, today: '2026-06-20' }),
    ).toBe(expectedDate);
  });
});

describe('findNearbyCycle', () => {
  it.each(['2026-05-21', '2026-04-11'])('finds a start 20 days from %s', (startDate) => {
    expect(findNearbyCycle(CYCLES, { startDate })).toBe(CYCLES[0]);
  });

  it('ignores a start 21 days earlier', () => {
    expect(findNearbyCycle(CYCLES, { startDate: '2026-05-22' })).toBeNull();
  });

  it('ignores the stored version of an edited cycle', () => {
    expect(findNearbyCycle(CYCLES, { ...CYCLES[0], startDate: '2026-05-02' })).toBeNull();
  });
});
