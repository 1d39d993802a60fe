import { buildCycle } from '../../../test/builders/cycles';
import { validatePeriod } from './periodValidation';

const TODAY = '2026-06-20';
const CYCLES = [buildCycle('2026-05-10', '2026-05-14')];

describe('validatePeriod', () => {
  it.each([
    ['a period of one day', '2026-06-01', '2026-06-01'],
    ['a period of ten days', '2026-06-01', '2026-06-10'],
    ['an open period that starts today', '2026-06-20', null],
    ['a period that starts the day after another ends', '2026-05-15', '2026-05-16'],
  ])('accepts %s', (_description, startDate, endDate) => {
    expect(() =>
      validatePeriod({ cycle: { id: 'new', startDate, endDate }, cycles: CYCLES, today: TODAY }),
    ).not.toThrow();
  });

  it.each([
    ['invalidDate', null, null],
    ['futureStart', '2026-06-21', null],
    ['futureEnd', '2026-06-18', '2026-06-21'],
    ['endBeforeStart', '2026-06-10', '2026-06-09'],
    ['tooLong', '2026-06-01', '2026-06-11'],
    ['overlap', '2026-05-14', '2026-05-16'],
    ['overlap', '2026-05-08', '2026-05-16'],
    ['openNotLatest', '2026-04-10', null],
  ])('throws %s for %s to %s', (kind, startDate, endDate) => {
    expect(() =>
      validatePeriod({ cycle: { id: 'new', startDate, endDate }, cycles: CYCLES, today: TODAY }),
    ).toThrow(expect.objectContaining({ kind }));
  });

  it('rejects a period after one that is still open', () => {
    expect(() =>
      validatePeriod({
        cycle: buildCycle('2026-06-10'),
        cycles: [buildCycle('2026-05-10', null)],
        today: TODAY,
      }),
    ).toThrow('First end the period that started on 10 May.');
  });

  it('does not compare an edited period with its stored version', () => {
    expect(() =>
      validatePeriod({
        cycle: { ...CYCLES[0], endDate: '2026-05-15' },
        cycles: CYCLES,
        today: TODAY,
      }),
    ).not.toThrow();
  });

  it('accepts a stored date that westward travel puts ahead of today', () => {
    expect(() =>
      validatePeriod({
        cycle: { ...CYCLES[0], note: 'Light' },
        cycles: CYCLES,
        today: '2026-05-13',
      }),
    ).not.toThrow();
  });
});
