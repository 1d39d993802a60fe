import { buildMoodHistory } from '../../../test/builders/journal';
import { toEpochDay } from '../dates';
import { mapRecords } from '../monthlyRecords';
import { summarizeMood, summarizeNutrient, summarizeVolume } from './metrics';

const LOW_LUTEAL = { luteal: 1 };

function findMoodPattern(moodsByCycle) {
  const { journalEntries, cycles } = buildMoodHistory(moodsByCycle);
  return summarizeMood(journalEntries, cycles).pattern;
}

/** Returns three completed cycles and a `collection` with `getFields(date)` on each day. */
function buildDailyRecords(getFields) {
  const { journalEntries, cycles } = buildMoodHistory([{}, {}, {}]);
  const collection = mapRecords(journalEntries, ({ date, phase }) => ({
    date,
    phase,
    ...getFields(date),
  }));
  return { collection, cycles };
}

describe('the pattern rule', () => {
  it('finds a phase that is lowest in three cycles', () => {
    expect(findMoodPattern([LOW_LUTEAL, {}, LOW_LUTEAL, LOW_LUTEAL])).toMatchObject({
      phase: 'luteal',
      direction: 'lowest',
      matchingStartDates: ['2026-09-09', '2026-11-04', '2026-12-02'],
    });
  });

  it('rejects a phase that is lowest in only two cycles', () => {
    expect(findMoodPattern([LOW_LUTEAL, LOW_LUTEAL, {}])).toBeNull();
  });

  it('rejects a phase that is lowest in only half of the cycles', () => {
    expect(findMoodPattern([LOW_LUTEAL, LOW_LUTEAL, LOW_LUTEAL, {}, {}, {}])).toBeNull();
  });

  it('counts a tie for neither phase', () => {
    expect(findMoodPattern(Array(3).fill({ menstrual: 1, luteal: 1 }))).toBeNull();
  });

  it('compares cycles with records in three phases', () => {
    expect(findMoodPattern(Array(3).fill({ ovulatory: null, luteal: 1 })).phase).toBe('luteal');
  });

  it('prefers the stronger of a lowest and a highest phase', () => {
    expect(findMoodPattern(Array(6).fill({ menstrual: 2, follicular: 5 }))).toMatchObject({
      phase: 'follicular',
      direction: 'highest',
    });
  });

  it('rejects a recurring gap that is small against the daily variation', () => {
    const lowDates = ['2026-11-01', '2026-11-29', '2026-12-27'];
    const { collection, cycles } = buildDailyRecords((date) => ({
      mood: lowDates.includes(date) ? 2 : 3,
    }));

    expect(summarizeMood(collection, cycles).pattern).toBeNull();
  });

  it('does not attribute a steady rise in volume to the last phase', () => {
    const { collection, cycles } = buildDailyRecords((date) => ({
      sets: [{ reps: 10, weight: toEpochDay(date) - toEpochDay('2026-09-01'), unit: 'kg' }],
    }));

    expect(summarizeVolume(collection, cycles, 'kg').pattern).toBeNull();
  });

  it('finds no pattern in the rounding errors of equal values', () => {
    const { collection, cycles } = buildDailyRecords(() => ({ proteinG: 30.1 }));

    expect(
      summarizeNutrient({ meals: collection, cycles, today: '2027-01-09' }, 'proteinG').pattern,
    ).toBeNull();
  });

  it('compares neither the current cycle nor one longer than 45 days', () => {
    const { journalEntries, cycles } = buildMoodHistory([{}, {}, {}, {}]);
    const loggedCycles = [cycles[0], cycles[2], cycles[3]];

    expect(summarizeMood(journalEntries, loggedCycles).comparedStartDates).toEqual(['2026-11-04']);
  });
});
