import { buildMoodHistory } from '../../../test/builders/journal';
import { summarizeMood } from './metrics';
import { describePattern } from './patternText';

const LOW_LUTEAL = { luteal: 2 };

function describeMoods(moodsByCycle) {
  const { journalEntries, cycles } = buildMoodHistory(moodsByCycle);
  return describePattern(summarizeMood(journalEntries, cycles));
}

describe('describePattern', () => {
  it('states how many cycles a pattern recurs in', () => {
    expect(describeMoods([{}, ...Array(5).fill(LOW_LUTEAL)])).toBe(
      'Your mood was lowest in your luteal phase in 5 of your last 6 completed cycles.',
    );
  });

  it('calls the ovulatory phase an estimate', () => {
    expect(describeMoods(Array(3).fill({ ovulatory: 5 }))).toContain(
      'highest in your estimated ovulatory phase',
    );
  });

  it('does not call the compared cycles the last ones if one between them is excluded', () => {
    const sparseCycle = { menstrual: null, luteal: null };

    expect(describeMoods([LOW_LUTEAL, sparseCycle, LOW_LUTEAL, LOW_LUTEAL])).toContain(
      'in each of the 3 cycles that can be compared.',
    );
  });

  it('says that there is no clear pattern', () => {
    expect(describeMoods([{}, {}, {}])).toBe(
      'No clear pattern in your mood across your last 3 completed cycles.',
    );
  });

  it('says what is still needed', () => {
    expect(describeMoods([LOW_LUTEAL, LOW_LUTEAL])).toBe(
      'Looking for a pattern takes 1 more completed cycle with entries in at least three phases.',
    );
  });

  it('asks for a period if none is logged', () => {
    expect(describePattern(summarizeMood({}, []))).toBe('Log a period to see your mood by phase.');
  });
});
