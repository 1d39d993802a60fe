import { buildCollection } from '../../../test/builders/collections';
import { buildCycle } from '../../../test/builders/cycles';
import { buildEntry } from '../../../test/builders/journal';
import { summarizeTagsByPhase } from './tagsByPhase';

describe('summarizeTagsByPhase', () => {
  it('returns the three most frequent tags of a phase with its entry count', () => {
    const journalEntries = buildCollection(
      buildEntry('2027-01-01', { phase: 'menstrual', moodTags: ['Tired', 'Cramps'] }),
      buildEntry('2027-01-02', { phase: 'menstrual', moodTags: ['Cramps', 'constructor', 'Calm'] }),
      buildEntry('2027-01-03', { phase: 'menstrual' }),
      buildEntry('2027-01-08', { moodTags: ['Calm'] }),
    );

    expect(summarizeTagsByPhase(journalEntries, [buildCycle('2027-01-01')])[0]).toEqual({
      phase: 'menstrual',
      entryCount: 3,
      tags: [
        { value: 'Cramps', count: 2 },
        { value: 'Tired', count: 1 },
        { value: 'constructor', count: 1 },
      ],
    });
  });
});
