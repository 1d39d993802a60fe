import { DAYS_PER_WEEK, MONTHS_PER_YEAR, toMoment } from '../dates';
import { formatCount } from '../numbers';
import { listViewablePhotos } from './photo';

const MAX_MONTH_COUNT_IN_WEEKS = 2;

export function hasSamePhase(first, second) {
  return first.phase !== null && first.phase === second.phase;
}

function applyPreference(candidates, isPreferred) {
  return candidates.some(isPreferred) ? candidates.filter(isPreferred) : candidates;
}

/**
 * Returns the best photo to compare with `photo`, or null. In order of importance it has the same
 * album, an earlier date and the same phase. Among equals the most distant shows the most change.
 */
export function suggestComparison(photos, photo) {
  const isEarlier = ({ takenAt }) => takenAt < photo.takenAt;
  const preferences = [
    ({ album }) => album === photo.album,
    isEarlier,
    (candidate) => hasSamePhase(candidate, photo),
  ];
  const otherPhotos = listViewablePhotos(photos).filter(({ id }) => id !== photo.id);
  const candidates = preferences.reduce(applyPreference, otherPhotos);
  return candidates.at(candidates.some(isEarlier) ? -1 : 0) ?? null;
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
