import { groupDays } from '../groupPeriods';
import { parseDatePrefix } from '../parseDates';

const KINDS_BY_FLOW = new Map([
  ['spotting', 'spotting'],
  ['light', 'bleeding'],
  ['medium', 'bleeding'],
  ['heavy', 'bleeding'],
  ['very_heavy', 'bleeding'],
]);

function parseDay({ rawDate, rawFlow, isPeriod }) {
  const kind = isPeriod ? (KINDS_BY_FLOW.get(rawFlow) ?? 'invalidFlow') : 'otherTracking';
  return { date: parseDatePrefix(rawDate), kind, rawDate, rawFlow };
}

/** The `.cluedata` backup. */
export const clueBackupFormat = {
  source: 'Clue',
  matchesJson: (json) => Array.isArray(json.data) && json.data.some((entry) => entry?.day),
  parse(json, context) {
    const days = json.data.map((entry) =>
      parseDay({ rawDate: entry?.day, rawFlow: entry?.period, isPeriod: Boolean(entry?.period) }),
    );
    return { cycles: groupDays(days, context) };
  },
};

/** `measurements.json` of the data download. */
export const clueMeasurementsFormat = {
  source: 'Clue',
  matchesJson: (json) =>
    Array.isArray(json) && json.some((entry) => entry?.type && entry.date && entry.value),
  parse(json, context) {
    const days = json.map((entry) =>
      parseDay({
        rawDate: entry?.date,
        rawFlow: entry?.value?.option ?? entry?.value,
        isPeriod: entry?.type === 'period',
      }),
    );
    return { cycles: groupDays(days, context) };
  },
};
