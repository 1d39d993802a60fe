import * as fc from 'fast-check';
import { buildCycle, buildCycles } from '../../../test/builders/cycles';
import { PROFILE } from '../../../test/builders/state';
import { addDays } from '../dates';
import { getPromptText, selectDailyPrompt } from './prompts';

function listPrompts(cycles, firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    selectDailyPrompt({ cycles, profile: PROFILE, date: addDays(firstDate, index) }),
  );
}

describe('selectDailyPrompt', () => {
  it('repeats no prompt within a cycle of 21 to 45 days', () => {
    const property = fc.property(
      fc.nat(1000),
      fc.integer({ min: 21, max: 45 }),
      fc.integer({ min: 1, max: 10 }),
      (dayOffset, cycleLength, periodLength) => {
        const startDate = addDays('2026-01-01', dayOffset);
        const cycles = [
          buildCycle(startDate, addDays(startDate, periodLength - 1)),
          buildCycle(addDays(startDate, cycleLength)),
        ];

        expect(new Set(listPrompts(cycles, startDate, cycleLength)).size).toBe(cycleLength);
      },
    );
    fc.assert(property, { seed: 6 });
  });

  it('mixes prompts of the phase with general ones', () => {
    const prompts = listPrompts([buildCycle('2027-01-01')], '2027-01-04', 4);

    expect(prompts.map(({ phase }) => phase)).toEqual([
      'menstrual',
      'menstrual',
      null,
      'follicular',
    ]);
  });

  it('selects another prompt on the same day of the next cycle', () => {
    const prompts = listPrompts(buildCycles('2027-01-01', [28]), '2027-01-07', 29);

    expect(prompts[28]).not.toBe(prompts[0]);
  });

  it('selects a luteal prompt when Late', () => {
    expect(listPrompts([buildCycle('2027-01-01')], '2027-01-29', 1)[0].phase).toBe('luteal');
  });

  it('selects 28 different general prompts in 28 days without a cycle', () => {
    const generalPrompts = listPrompts([], '2027-01-01', 28).filter(({ phase }) => phase === null);

    expect(new Set(generalPrompts).size).toBe(28);
  });
});

describe('getPromptText', () => {
  it('returns a general question for an id that is not bundled', () => {
    expect(getPromptText('unknown')).toBe('What was on your mind?');
  });
});
