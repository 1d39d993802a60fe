import { buildCycle } from '../../../test/builders/cycles';
import { PROFILE } from '../../../test/builders/state';
import { addPeriodStart, proposePeriodClosure } from './periodLogging';

const OPEN_PERIOD = buildCycle('2026-06-01', null);
const HISTORY = { cycles: [OPEN_PERIOD], profile: PROFILE, today: '2026-06-29' };

describe('proposePeriodClosure', () => {
  it('proposes the typical length', () => {
    expect(proposePeriodClosure({ ...HISTORY, startDate: '2026-06-29' }).endDate).toBe(
      '2026-06-05',
    );
  });

  it('caps the proposal to the day before the new start', () => {
    expect(proposePeriodClosure({ ...HISTORY, startDate: '2026-06-04' }).endDate).toBe(
      '2026-06-03',
    );
  });

  it('returns null for a start before the open period', () => {
    expect(proposePeriodClosure({ ...HISTORY, startDate: '2026-05-04' })).toBeNull();
  });
});

describe('addPeriodStart', () => {
  it('closes the previous period and opens the new one', () => {
    const closedPeriod = { ...OPEN_PERIOD, endDate: '2026-06-05' };

    expect(
      addPeriodStart({ ...HISTORY, id: 'new', startDate: '2026-06-29', closedPeriod }),
    ).toEqual([closedPeriod, { id: 'new', startDate: '2026-06-29', endDate: null, note: null }]);
  });

  it('validates the closed period', () => {
    const closedPeriod = { ...OPEN_PERIOD, endDate: '2026-06-20' };

    expect(() =>
      addPeriodStart({ ...HISTORY, id: 'new', startDate: '2026-06-29', closedPeriod }),
    ).toThrow('up to 10 days');
  });

  it('inserts a past period in date order', () => {
    expect(addPeriodStart({ ...HISTORY, id: 'new', startDate: '2026-05-04' })[0].id).toBe('new');
  });
});
