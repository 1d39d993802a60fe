import * as fc from 'fast-check';
import { cycleHistoryArbitrary } from '../../../test/builders/arbitraries';
import { buildCycle, buildCycles } from '../../../test/builders/cycles';
import { PROFILE } from '../../../test/builders/state';
import { addDays } from '../dates';
import { createPhaseLookup, getCurrentCycleStatus, getCycleStatus, listPhaseRanges } from './phase';

function getPhase(cycles, date) {
  return getCycleStatus({ cycles, profile: PROFILE, date }).phase;
}

function listHistoryDates(cycles) {
  const lastDate = addDays(cycles.at(-1).startDate, 50);
  const dates = [cycles[0].startDate];
  while (dates.at(-1) < lastDate) {
    dates.push(addDays(dates.at(-1), 1));
  }
  return dates;
}

describe('listPhaseRanges', () => {
  it('gives overlapping days to the menstrual phase', () => {
    expect(listPhaseRanges({ cycleLength: 21, periodLength: 5 })).toEqual([
      { phase: 'menstrual', firstDay: 1, lastDay: 5 },
      { phase: 'ovulatory', firstDay: 6, lastDay: 9 },
      { phase: 'luteal', firstDay: 10, lastDay: 21 },
    ]);
  });
});

describe('getCycleStatus', () => {
  const cycles = [buildCycle('2026-06-01')];

  it('returns null before the first cycle', () => {
    expect(getCycleStatus({ cycles, profile: PROFILE, date: '2026-05-31' })).toBeNull();
  });

  it.each([
    ['2026-06-01', 1, 'menstrual'],
    ['2026-06-05', 5, 'menstrual'],
    ['2026-06-06', 6, 'follicular'],
    ['2026-06-11', 11, 'follicular'],
    ['2026-06-12', 12, 'ovulatory'],
    ['2026-06-16', 16, 'ovulatory'],
    ['2026-06-17', 17, 'luteal'],
    ['2026-06-28', 28, 'luteal'],
    ['2026-06-29', 29, 'late'],
  ])('makes %s day %i, %s', (date, cycleDay, phase) => {
    expect(getCycleStatus({ cycles, profile: PROFILE, date })).toMatchObject({ cycleDay, phase });
  });

  it('extends the menstrual phase to the logged end', () => {
    expect(getPhase([buildCycle('2026-06-01', '2026-06-08')], '2026-06-08')).toBe('menstrual');
  });

  it('ends the menstrual phase of an open period at the typical length', () => {
    expect(getPhase([buildCycle('2026-06-01', null)], '2026-06-06')).toBe('follicular');
  });

  it('uses the own length of a completed cycle', () => {
    expect(getPhase(buildCycles('2026-06-01', [35, 24, 24]), '2026-06-19')).toBe('ovulatory');
  });

  it('uses the earlier lengths for a cycle longer than 45 days', () => {
    expect(getPhase(buildCycles('2026-06-01', [24, 60, 40]), '2026-07-19')).toBe('late');
  });

  it('puts every day of any valid history in exactly one phase', () => {
    const property = fc.property(cycleHistoryArbitrary, (history) => {
      for (const date of listHistoryDates(history.cycles)) {
        const { cycleDay, phase, phaseRanges } = getCycleStatus({ ...history, date });
        const lateRange = {
          phase: 'late',
          firstDay: phaseRanges.at(-1).lastDay + 1,
          lastDay: Infinity,
        };
        const matchingPhases = [...phaseRanges, lateRange]
          .filter(({ firstDay, lastDay }) => firstDay <= cycleDay && cycleDay <= lastDay)
          .map((range) => range.phase);
        expect(matchingPhases).toEqual([phase]);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});

describe('getCurrentCycleStatus', () => {
  it('returns day 1 if westward travel puts the start ahead of today', () => {
    const cycles = [buildCycle('2026-06-01', null)];

    expect(getCurrentCycleStatus({ cycles, profile: PROFILE, today: '2026-05-31' }).cycleDay).toBe(
      1,
    );
  });
});

describe('createPhaseLookup', () => {
  it('agrees with getCycleStatus on every day of any valid history', () => {
    const property = fc.property(cycleHistoryArbitrary, (history) => {
      const dates = listHistoryDates(history.cycles);
      expect(dates.map(createPhaseLookup(history))).toEqual(
        dates.map((date) => getCycleStatus({ ...history, date }).phase),
      );
    });
    fc.assert(property, { seed: 2, numRuns: 50 });
  });
});
