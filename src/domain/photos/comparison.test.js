import { buildPhoto, buildPhotos } from '../../../test/builders/photos';
import { formatTimeBetween, suggestComparison } from './comparison';

describe('suggestComparison', () => {
  const suggestDate = (...others) =>
    suggestComparison(buildPhotos({}, ...others), buildPhoto(1))?.takenAt;

  it('prefers the oldest photo of the same album and phase', () => {
    const others = [
      { takenAt: '2026-09-01', phase: 'luteal' },
      { takenAt: '2026-10-01' },
      { takenAt: '2026-11-01' },
    ];

    expect(suggestDate(...others)).toBe('2026-10-01');
  });

  it('prefers the same album to the same phase', () => {
    expect(
      suggestDate(
        { takenAt: '2026-10-01', album: 'Side' },
        { takenAt: '2026-11-01', phase: 'luteal' },
      ),
    ).toBe('2026-11-01');
  });

  it('suggests the newest photo for the first one of an album', () => {
    expect(suggestDate({ takenAt: '2027-02-01' }, { takenAt: '2027-03-01' })).toBe('2027-03-01');
  });

  it('never suggests a record without a file', () => {
    expect(suggestDate({ takenAt: '2026-10-01', localPath: null })).toBeUndefined();
  });
});

describe('formatTimeBetween', () => {
  it.each([
    ['2027-01-09', 'Same day'],
    ['2027-01-10', '1 day apart'],
    ['2026-12-17', '3 weeks, 2 days apart'],
    ['2026-10-09', '3 months apart'],
    ['2025-09-01', '1 year, 4 months apart'],
  ])('describes %s and 2027-01-09 as "%s"', (date, expected) => {
    expect(formatTimeBetween(date, '2027-01-09')).toBe(expected);
  });
});
