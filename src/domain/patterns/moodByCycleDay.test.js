import { buildCollection } from '../../../test/builders/collections';
import { buildCycle } from '../../../test/builders/cycles';
import { buildEntry, buildMoodHistory } from '../../../test/builders/journal';
import { summarizeMoodByCycleDay } from './moodByCycleDay';

const CYCLES = [buildCycle('2027-01-01')];

describe('summarizeMoodByCycleDay', () => {
  it('averages the same day of each cycle', () => {
    const { journalEntries, cycles } = buildMoodHistory([{ luteal: 1 }, { luteal: 4 }]);

    expect(summarizeMoodByCycleDay(journalEntries, cycles)[16]).toEqual({
      cycleDay: 17,
      phase: 'luteal',
      mean: 2.5,
      count: 2,
    });
  });

  it('returns a null mean for a day without entries', () => {
    expect(summarizeMoodByCycleDay({}, CYCLES)[0]).toEqual({
      cycleDay: 1,
      phase: null,
      mean: null,
      count: 0,
    });
  });

  it('extends to the last day up to 45 that has an entry', () => {
    const journalEntries = buildCollection(buildEntry('2027-02-02'), buildEntry('2027-02-15'));

    expect(summarizeMoodByCycleDay(journalEntries, CYCLES)).toHaveLength(33);
  });
});
