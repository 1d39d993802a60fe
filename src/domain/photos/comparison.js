import { DAYS_PER_WEEK, toMoment } from '../dates';
import { memoizeByReference } from '../memoizeByReference';
import { listRecords } from '../monthlyRecords';
import { formatCount } from '../numbers';

const MAX_MONTH_COUNT_IN_WEEKS = 2;
const MONTHS_PER_YEAR = 12;

/** Returns the photos that have a file, newest first. */
export const listViewablePhotos = memoizeByReference((photos) =>
  listRecords(photos).filter(({ localPath }) => localPath),
);

export function hasSamePhase(first, second) {
  return first.phase !== null && first.phase === second.phase;
}

/**
 * Returns the best photo to compare with `photo`, or null. In order of importance it has the same
 * album, an earlier date and the same phase. Among equals the oldest shows the most change.
 */
export function suggestComparison(photos, photo) {
  const getScore = (candidate) =>
    4 * (candidate.album === photo.album) +
    2 * (candidate.takenAt < photo.takenAt) +
    hasSamePhase(candidate, photo);
  const candidates = listViewablePhotos(photos).filter(({ id }) => id !== photo.id);
  return candidates.sort((first, second) => getScore(first) - getScore(second)).at(-1) ?? null;
}

function formatUnits(countsByUnit) {
  return Object.entries(countsByUnit)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => formatCount(count, unit))
    .join(', ');
}

/** "Same day", "3 weeks, 2 days apart" or "1 year, 4 months apart". */
export function formatTimeBetween(firstDate, secondDate) {
  if (firstDate === secondDate) {
    return 'Same day';
  }
  const countUnits = (unit) => Math.abs(toMoment(firstDate).diff(toMoment(secondDate), unit));
  const dayCount = countUnits('days');
  const monthCount = countUnits('months');
  const countsByUnit =
    monthCount > MAX_MONTH_COUNT_IN_WEEKS
      ? { year: Math.floor(monthCount / MONTHS_PER_YEAR), month: monthCount % MONTHS_PER_YEAR }
      : { week: Math.floor(dayCount / DAYS_PER_WEEK), day: dayCount % DAYS_PER_WEEK };
  return `${formatUnits(countsByUnit)} apart`;
}
