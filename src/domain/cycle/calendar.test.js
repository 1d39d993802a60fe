import { buildCycle } from '../../../test/builders/cycles';
import { PROFILE } from '../../../test/builders/state';
import { createMarkingLookup } from './calendar';

function getMarking(today, date) {
  return createMarkingLookup({ cycles: [buildCycle('2026-06-01', null)], profile: PROFILE, today })(
    date,
  );
}

describe('createMarkingLookup', () => {
  it.each([
    ['a day before the first period', '2026-05-31', null],
    ['an elapsed day of the open period', '2026-06-03', 'menstrual'],
    ['a remaining day of the open period', '2026-06-04', 'predicted'],
    ['the first predicted start', '2026-06-29', 'predicted'],
    ['day 6 of a predicted cycle', '2026-07-04', 'follicular'],
    ['the third predicted start', '2026-08-24', 'predicted'],
    ['a fourth start', '2026-09-21', null],
  ])('marks %s (%s) as %s', (_description, date, expectedMarking) => {
    expect(getMarking('2026-06-03', date)).toBe(expectedMarking);
  });

  it.each([
    ['2026-07-02', 'late'],
    ['2026-07-03', 'predicted'],
  ])('marks %s as %s when late on 2 July', (date, expectedMarking) => {
    expect(getMarking('2026-07-02', date)).toBe(expectedMarking);
  });
});
