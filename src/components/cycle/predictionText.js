import { formatDateRange } from '../../domain/dateFormats';

/** "likely 24–30 Jan" */
export function describeLikelyWindow({ earliestDate, latestDate }) {
  return `likely ${formatDateRange(earliestDate, latestDate)}`;
}

/** Says whether `today`, on which the period is late, is still inside the likely window. */
export function describeLateWindow({ earliestDate, latestDate }, today) {
  const range = formatDateRange(earliestDate, latestDate);
  return today <= latestDate
    ? `Still within your likely window, ${range}`
    : `Past your likely window, ${range}`;
}
