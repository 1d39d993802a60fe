import { memoizeByReference } from '../memoizeByReference';
import { listMonths } from '../monthlyRecords';
import { listViewablePhotos, matchesFilter } from './photo';

export const GRID_COLUMN_COUNT = 3;

function splitIntoRows(photos) {
  return Array.from({ length: Math.ceil(photos.length / GRID_COLUMN_COUNT) }, (_, index) =>
    photos.slice(index * GRID_COLUMN_COUNT, (index + 1) * GRID_COLUMN_COUNT),
  );
}

/**
 * Returns `listGridRows(photos)` for `filter`. A row is `{ photos, isMonthStart }`; rows are newest
 * first, and none spans two months.
 */
export function createGridLister(filter) {
  const isMatch = (photo) => matchesFilter(photo, filter);
  const listMonthRows = memoizeByReference((monthPhotos) =>
    splitIntoRows(monthPhotos.filter(isMatch).reverse()).map((photos, index) => ({
      photos,
      isMonthStart: index === 0,
    })),
  );
  return (photos) => listMonths(photos).flatMap((month) => listMonthRows(photos[month]));
}

/** Returns the viewable photos on each side of `photoId` in the grid of `filter`. */
export function findAdjacentPhotos(photos, photoId, filter) {
  // An edit can leave the photo itself outside the filter.
  const sequence = listViewablePhotos(photos).filter(
    (photo) => photo.id === photoId || matchesFilter(photo, filter),
  );
  const index = sequence.findIndex(({ id }) => id === photoId);
  return { newerPhoto: sequence[index - 1], olderPhoto: sequence[index + 1] };
}
