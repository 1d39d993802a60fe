import { buildCollection } from '../../../test/builders/collections';
import { buildEntry } from '../../../test/builders/journal';
import { buildEntryListItems, getEntryPreview } from './entryList';

const JOURNAL_ENTRIES = buildCollection(
  buildEntry('2026-12-20', { text: 'Long walk to the café' }),
  buildEntry('2027-01-02', { promptAnswer: 'I couldn’t sleep', moodTags: ['Cramps'] }),
  buildEntry('2027-01-05', { mood: 5 }),
);

function listKeys(query) {
  return buildEntryListItems(JOURNAL_ENTRIES, query).map(({ key }) => key);
}

describe('buildEntryListItems', () => {
  it('lists each month and then its entries, newest first', () => {
    expect(listKeys()).toEqual([
      '2027-01',
      'entry-2027-01-05',
      'entry-2027-01-02',
      '2026-12',
      'entry-2026-12-20',
    ]);
  });

  it.each([
    ['CAFE walk', ['2026-12', 'entry-2026-12-20']],
    ["couldn't", ['2027-01', 'entry-2027-01-02']],
    ['cramp', ['2027-01', 'entry-2027-01-02']],
    ['great', ['2027-01', 'entry-2027-01-05']],
    ['walk sleep', []],
    ['.*', []],
  ])('filters by the query %s', (query, expectedKeys) => {
    expect(listKeys(query)).toEqual(expectedKeys);
  });
});

describe('getEntryPreview', () => {
  it.each([
    [{ text: 'One\n\ntwo', promptAnswer: 'Answer' }, 'One two'],
    [{ promptAnswer: 'Answer', moodTags: ['Calm'] }, 'Answer'],
    [{ moodTags: ['Calm', 'Tired'] }, 'Calm, Tired'],
    [{ mood: 4 }, 'Good'],
  ])('shows %j as %s', (fields, expectedPreview) => {
    expect(getEntryPreview(buildEntry('2027-01-09', fields))).toBe(expectedPreview);
  });

  it('starts two words before the match', () => {
    const entry = buildEntry('2027-01-09', { text: 'A slow day and then a swim outside' });

    expect(getEntryPreview(entry, 'swim')).toBe('…then a swim outside');
  });
});
