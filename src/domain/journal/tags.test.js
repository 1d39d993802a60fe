import { buildCollection, buildEntry } from '../../../test/journalBuilders';
import { addTag, listTagOptions, toggleTag } from './tags';

describe('listTagOptions', () => {
  it('ends with the custom tags of recent entries and of the selection', () => {
    const journalEntries = buildCollection(
      buildEntry('2026-12-01', { moodTags: ['Calm', 'Travel'] }),
    );

    expect(listTagOptions(journalEntries, ['Exams']).slice(-3)).toEqual([
      'Tender breasts',
      'Travel',
      'Exams',
    ]);
  });
});

describe('addTag', () => {
  it('reuses the spelling of a known tag', () => {
    expect(addTag([], ' poor   SLEEP ', ['Poor sleep'])).toEqual(['Poor sleep']);
  });

  it('does not add a selected tag twice', () => {
    expect(addTag(['Calm'], 'calm', ['Calm'])).toEqual(['Calm']);
  });
});

describe('toggleTag', () => {
  it('removes a selected tag', () => {
    expect(toggleTag(['Calm', 'Tired'], 'Calm')).toEqual(['Tired']);
  });
});
