import { groupPeriods } from '../groupPeriods';
import { parseDatePrefix } from '../parseDates';

/** Returns the date range of `cycle`, or null after adding the reason to `report`. */
function parseRange(cycle, report) {
  const rawStart = cycle?.period_start_date;
  const rawEnd = cycle?.period_end_date;
  const startDate = parseDatePrefix(rawStart);
  const endDate = parseDatePrefix(rawEnd);
  if (startDate === null) {
    report.addItem('invalidDate', { value: rawStart });
  } else if (rawEnd && endDate === null) {
    report.addItem('invalidDate', { value: rawEnd });
  } else if (endDate !== null && endDate < startDate) {
    report.addItem('endBeforeStart', { value: `${startDate} to ${endDate}` });
  } else {
    return { startDate, endDate };
  }
  return null;
}

export const floFormat = {
  source: 'Flo',
  matchesJson: (json) => Array.isArray(json.operationalData?.cycles),
  parse(json, context) {
    const ranges = json.operationalData.cycles.map((cycle) => parseRange(cycle, context.report));
    return { cycles: groupPeriods(ranges.filter(Boolean), context) };
  },
};
