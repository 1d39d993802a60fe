import { addDays, toInstant } from '../dates';
import { getActiveWorkoutName } from '../workouts/activeWorkout';
import { createTextLimiter } from './createTextLimiter';
import { createDateCellParser } from './parseDates';
import { parseSet, parseUnit } from './parseSet';

/** Returns `{ key, start, rows }` for each distinct start and title, oldest first. */
function groupRows(rows, { parseDateCell, today, report }) {
  const groupsByKey = new Map();
  for (const row of rows) {
    const start = parseDateCell(row.start, row.line);
    if (start === null || start.date > today) {
      report.addItem(start ? 'futureDate' : 'invalidDate', { line: row.line, value: row.start });
      continue;
    }
    const key = `${start.date} ${start.secondOfDay} ${row.title}`;
    if (!groupsByKey.has(key)) {
      groupsByKey.set(key, { key, start, rows: [] });
    }
    groupsByKey.get(key).rows.push(row);
  }
  return [...groupsByKey.values()].sort(
    (first, second) => first.start.timestamp - second.start.timestamp,
  );
}

/**
 * Returns `getSourceKey(group)`. The key is the start minute, which survives a change of title and
 * a move from Strong to Hevy, unless that is unknown or shared with another of `groups`.
 * Stored ids are derived from it, so changing it makes a repeated import add duplicates.
 */
function createSourceKeyLookup(groups) {
  const getMinuteKey = ({ start }) => `${start.date} ${Math.floor(start.secondOfDay / 60)}`;
  const groupCounts = new Map();
  for (const minuteKey of groups.map(getMinuteKey)) {
    groupCounts.set(minuteKey, (groupCounts.get(minuteKey) ?? 0) + 1);
  }
  return (group) => {
    const minuteKey = getMinuteKey(group);
    return group.start.hasTime && groupCounts.get(minuteKey) === 1 ? minuteKey : group.key;
  };
}

/** Returns `getDefaultUnit(weight)` for a set whose row has no unit cell. */
function createDefaultUnitLookup(rows, headerUnit, weightUnit) {
  const unitRow = rows.find((row) => row.unit && parseUnit(row.unit));
  const defaultUnit = headerUnit ?? weightUnit;
  // A weight of 0 is equal in both units, so it takes the unit of another row.
  const zeroWeightUnit = unitRow ? parseUnit(unitRow.unit) : defaultUnit;
  return (weight) => (weight === 0 ? zeroWeightUnit : defaultUnit);
}

function listSets(rows, { getDefaultUnit, textLimiter, report }) {
  const sets = [];
  for (const row of rows) {
    const set = row.isNote ? null : parseSet(row, report);
    if (set) {
      set.exerciseName = textLimiter.limitName(set.exerciseName, row.line);
      set.unit ??= getDefaultUnit(set.weight);
      sets.push(set);
    }
  }
  return sets;
}

/** A workout has one note, so exercise notes follow it. Exports repeat a note on several rows. */
function joinNotes(rows) {
  const workoutNotes = rows.filter((row) => row.workoutNote).map((row) => row.workoutNote);
  const exerciseNotes = rows
    .filter((row) => row.exerciseNote)
    .map((row) => `${row.exerciseName}: ${row.exerciseNote}`);
  return [...new Set([...workoutNotes, ...exerciseNotes])].join('\n');
}

function getEndTimestamp({ start, rows }, { parseEnd, parseDateCell, tomorrowTimestamp, report }) {
  const row = rows.find(({ end }) => end !== '');
  if (!row) {
    return start.timestamp;
  }
  const endTimestamp = parseEnd({ row, startTimestamp: start.timestamp, parseDateCell });
  if (endTimestamp >= start.timestamp && endTimestamp < tomorrowTimestamp) {
    return endTimestamp;
  }
  report.addItem('invalidDuration', { line: row.line, value: row.end });
  return start.timestamp;
}

function buildWorkout(group, context) {
  const { start, rows } = group;
  const { textLimiter, report } = context;
  const { line, title, start: startText } = rows[0];
  const sets = listSets(rows, context);
  if (sets.length === 0) {
    report.addItem('emptyWorkout', { line, value: title });
    return null;
  }
  if (!start.hasTime) {
    report.addItem('missingTime', { line, value: startText });
  }
  const startedAt = new Date(start.timestamp).toISOString();
  return {
    sourceKey: context.getSourceKey(group),
    name: getActiveWorkoutName({ name: textLimiter.limitName(title, line), startedAt }),
    date: start.date,
    startedAt,
    endedAt: new Date(getEndTimestamp(group, context)).toISOString(),
    note: textLimiter.limitNote(joinNotes(rows), line) || null,
    sets,
  };
}

/**
 * Groups CSV `rows` into valid workouts, oldest first, with their sets in file order.
 *
 * @param {object} table
 * @param {object[]} table.rows Each has `line` and the cells `start`, `end`, `title`, `workoutNote`,
 *   `exerciseName`, `exerciseNote`, `reps` and `weight`; optionally `unit` and the flag `isNote`.
 * @param {'kg' | 'lb' | null} table.headerUnit The unit in the name of the weight column.
 * @param {Function} table.parseEnd Takes `{ row, startTimestamp, parseDateCell }`, and returns the
 *   timestamp that `row.end` stands for, or NaN.
 */
export function groupWorkouts({ rows, headerUnit, parseEnd }, { today, weightUnit, report }) {
  const parseDateCell = createDateCellParser(rows.map((row) => row.start));
  const groups = groupRows(rows, { parseDateCell, today, report });
  const context = {
    report,
    parseEnd,
    tomorrowTimestamp: toInstant(addDays(today, 1)).getTime(),
    parseDateCell,
    getSourceKey: createSourceKeyLookup(groups),
    getDefaultUnit: createDefaultUnitLookup(rows, headerUnit, weightUnit),
    textLimiter: createTextLimiter(report),
  };
  const workouts = groups.map((group) => buildWorkout(group, context)).filter(Boolean);
  const needsWeightUnit = workouts.some(({ sets }) => sets.some(({ unit }) => unit === null));
  return { workouts, needsWeightUnit };
}
