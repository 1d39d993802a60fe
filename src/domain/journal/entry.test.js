import { buildEntry } from '../../../test/builders/journal';
import { parseEntry } from './entry';

describe('parseEntry', () => {
  it('accepts a mood alone', () => {
    expect(parseEntry({ id: 'a', date: '2027-01-09', mood: 4 })).toEqual({
      id: 'a',
      date: '2027-01-09',
      mood: 4,
      moodTags: [],
      promptId: null,
      promptAnswer: null,
      text: '',
    });
  });

  it('stores a blank answer as null', () => {
    expect(parseEntry(buildEntry('2027-01-09', { promptAnswer: ' \n' })).promptAnswer).toBeNull();
  });

  it.each([
    ['mood', 'is missing', null],
    ['mood', 'is 0', 0],
    ['mood', 'is 6', 6],
    ['mood', 'is fractional', 3.5],
    ['date', 'does not exist', '2027-02-30'],
    ['text', 'exceeds 5,000 characters', 'a'.repeat(5001)],
    ['promptAnswer', 'exceeds 1,000 characters', 'a'.repeat(1001)],
    ['moodTags', 'exceeds 30 tags', Array(31).fill('Calm')],
  ])('names %s if it %s', (field, _description, value) => {
    expect(() => parseEntry(buildEntry('2027-01-09', { [field]: value }))).toThrow(
      expect.objectContaining({ kind: 'invalidEntry', field }),
    );
  });

  it('limits a month of three-byte characters to under 700 kB', () => {
    const entry = parseEntry(
      buildEntry('2027-01-09', {
        text: '月'.repeat(5000),
        promptAnswer: '月'.repeat(1000),
        moodTags: Array(30).fill('月'.repeat(24)),
      }),
    );

    expect(Buffer.byteLength(JSON.stringify(Array(31).fill(entry)))).toBeLessThan(700_000);
  });
});
