import { buildCollection } from '../../../test/builders/collections';
import { buildEntry } from '../../../test/builders/journal';
import { addTag, groupTagOptions, normalizeTag, toggleTag } from './tags';

describe('groupTagOptions', () => {
  it('takes the custom tags from leadingTags and from recent entries', () => {
    const journalEntries = buildCollection(
      buildEntry('2026-12-01', { moodTags: ['Calm', 'Travel'] }),
    );

    expect(groupTagOptions(journalEntries, ['Exams']).custom).toEqual(['Exams', 'Travel']);
  });

  it('puts a leading tag first in its group', () => {
    expect(groupTagOptions({}, ['Poor sleep']).physical.slice(0, 2)).toEqual([
      'Poor sleep',
      'Tired',
    ]);
  });
});

describe('normalizeTag', () => {
  it('reuses the spelling of a known tag', () => {
    expect(normalizeTag(' poor   SLEEP ', ['Poor sleep'])).toBe('Poor sleep');
  });
});

describe('addTag', () => {
  it('does not add a selected tag twice', () => {
    expect(addTag(['Calm'], 'Calm')).toEqual(['Calm']);
  });
});

describe('toggleTag', () => {
  it('removes a selected tag', () => {
    expect(toggleTag(['Calm', 'Tired'], 'Calm')).toEqual(['Tired']);
  });
});
