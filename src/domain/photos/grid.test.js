import { buildPhotos } from '../../../test/builders/photos';
import { createGridLister } from './grid';

describe('createGridLister', () => {
  it('lists rows of three, newest first, and starts a row for each month', () => {
    const dates = ['2026-12-31', '2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04'];
    const rows = createGridLister({})(buildPhotos(...dates.map((takenAt) => ({ takenAt }))));

    expect(
      rows.map((row) => [row.isMonthStart, ...row.photos.map(({ takenAt }) => takenAt)]),
    ).toEqual([
      [true, '2027-01-04', '2027-01-03', '2027-01-02'],
      [false, '2027-01-01'],
      [true, '2026-12-31'],
    ]);
  });
});
