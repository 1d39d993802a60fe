import { memoizeByReference } from '../memoizeByReference';
import { listMonths } from '../monthlyRecords';

export const GRID_COLUMN_COUNT = 3;

function splitIntoRows(photos) {
  return Array.from({ length: Math.ceil(photos.length / GRID_COLUMN_COUNT) }, (_, index) =>
    photos.slice(index * GRID_COLUMN_COUNT, (index + 1) * GRID_COLUMN_COUNT),
  );
}

/**
 * Returns `listGridRows(photos)` for a filter whose null fields match every photo. A row is
 * `{ photos, isMonthStart }`; rows are newest first, and none spans two months.
 */
export function createGridLister({ album, phase }) {
  const isMatch = (photo) => (!album || photo.album === album) && (!phase || photo.phase === phase);
  const listMonthRows = memoizeByReference((monthPhotos) =>
    splitIntoRows(monthPhotos.filter(isMatch).reverse()).map((photos, index) => ({
      photos,
      isMonthStart: index === 0,
    })),
  );
  return (photos) => listMonths(photos).flatMap((month) => listMonthRows(photos[month]));
}
