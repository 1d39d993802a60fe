import { buildState } from '../../../test/builders/state';
import { createTestStore } from '../../../test/drivers/store';
import { getCurrentCycleStatus } from '../../domain/cycle/phase';
import { predictNextPeriod } from '../../domain/cycle/prediction';
import { countDaysBetween } from '../../domain/dates';

describe('startPeriod', () => {
  it.each([
    ['America/Los_Angeles', '2026-06-01T22:30-07:00'],
    ['Asia/Tokyo', '2026-06-01T00:30+09:00'],
  ])('makes 1 June day 1 in %s at %s', async (timeZone, now) => {
    setTimeZone(timeZone);
    const { store, actions } = await createTestStore({ state: buildState({ cycles: [] }), now });

    expect(actions.startPeriod(store.getState().today).startDate).toBe('2026-06-01');
    expect(getCurrentCycleStatus(store.getState()).cycleDay).toBe(1);
  });
});

describe('a cycle that starts on 1 March in New York, at 00:10 on 9 March', () => {
  let state;

  beforeEach(async () => {
    setTimeZone('America/New_York');
    const { store, actions } = await createTestStore({
      state: buildState({ cycles: [] }),
      now: '2026-03-09T00:10-04:00',
    });
    actions.startPeriod('2026-03-01');
    state = store.getState();
  });

  it('is on day 9 despite the daylight-saving change', () => {
    expect(getCurrentCycleStatus(state).cycleDay).toBe(9);
  });

  it('has its next period in 20 days', () => {
    expect(countDaysBetween(state.today, predictNextPeriod(state).startDate)).toBe(20);
  });
});
