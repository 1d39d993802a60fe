import { MAX_PERIOD_LENGTH } from '../cycle/period';
import { formatCount, formatNumber } from '../numbers';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, REPS_RANGE, WEIGHT_RANGE } from '../workouts/schemas';
import { truncateText } from './truncateText';

const MAX_EXAMPLE_LENGTH = 40;

const DAYS = ['day', 'days'];
const ENTRIES = ['entry', 'entries'];
const EXERCISES = ['exercise', 'exercises'];
const JOURNAL_ENTRIES = ['journal entry', 'journal entries'];
const NAMES = ['name', 'names'];
const NAMES_OR_NOTES = ['name or note', 'names or notes'];
const NOTES = ['note', 'notes'];
const PARTS = ['part', 'parts'];
const PERIODS = ['period', 'periods'];
const PROFILES = ['profile', 'profiles'];
const RECORDS = ['record', 'records'];
const ROUTINES = ['routine', 'routines'];
const ROWS = ['row', 'rows'];
const SETS = ['set', 'sets'];
const WORKOUTS = ['workout', 'workouts'];

function formatRange({ min, max }) {
  return `from ${formatNumber(min)} to ${formatNumber(max)}`;
}

/** Maps each kind, in display order, to the nouns that it counts and the text after the count. */
const WORDING_BY_KIND = {
  duplicate: [RECORDS, 'skipped: already in Phasewell'],
  overlappingPeriod: [PERIODS, 'skipped: the dates overlap another period'],
  afterOpenPeriod: [PERIODS, 'skipped: end your ongoing period first, then import again'],
  dateHasEntry: [JOURNAL_ENTRIES, 'skipped: that day already has an entry'],
  routineNameInUse: [ROUTINES, 'skipped: you already have one with that name'],
  mergedExercise: [EXERCISES, 'combined with yours of the same name'],
  invalidRecord: [RECORDS, 'skipped: damaged or incomplete'],
  corruptValue: [PARTS, 'of the file damaged: only the intact records are read'],
  invalidProfile: [PROFILES, 'skipped: the settings can’t be read'],
  quotaExceeded: [RECORDS, 'skipped: more than Phasewell can keep'],
  malformedRow: [ROWS, 'skipped: too many or too few columns'],
  invalidDate: [ENTRIES, 'skipped: the date can’t be read'],
  invalidFlow: [DAYS, 'skipped: the flow can’t be read'],
  endBeforeStart: [PERIODS, 'skipped: the end is before the start'],
  invalidReps: [SETS, `skipped: reps must be a whole number ${formatRange(REPS_RANGE)}`],
  invalidWeight: [SETS, `skipped: the weight must be a plain number ${formatRange(WEIGHT_RANGE)}`],
  invalidUnit: [SETS, 'skipped: the weight isn’t in kg or lb'],
  missingExercise: [SETS, 'skipped: no exercise is named'],
  futureDate: [ENTRIES, 'skipped: dated in the future'],
  missingReps: [SETS, 'skipped: no reps, as in timed or cardio exercises'],
  emptyWorkout: [WORKOUTS, 'skipped: no sets to import'],
  spotting: [DAYS, 'skipped: spotting isn’t counted as a period'],
  excludedDay: [DAYS, 'skipped: you marked the bleeding as excluded'],
  otherTracking: [ENTRIES, 'skipped: only periods are imported, not symptoms or other tracking'],
  restTimer: [ROWS, 'skipped: rest timers aren’t sets'],
  longPeriod: [PERIODS, `shortened to ${MAX_PERIOD_LENGTH} days`],
  missingEnd: [PERIODS, 'given your typical length: the file has no end date'],
  futureEnd: [PERIODS, 'imported without the days still to come'],
  missingTime: [WORKOUTS, 'set to midnight: the file has no start time'],
  invalidDuration: [WORKOUTS, 'imported without a duration: the one in the file can’t be used'],
  longName: [NAMES, `shortened to ${MAX_NAME_LENGTH} characters`],
  longNote: [NOTES, `shortened to ${formatNumber(MAX_NOTE_LENGTH)} characters`],
  invalidCharacter: [NAMES_OR_NOTES, 'imported with characters that can’t be read'],
};

function formatExample({ line, value }) {
  const text = typeof value === 'string' ? value : JSON.stringify(value ?? null);
  const excerpt =
    text.length > MAX_EXAMPLE_LENGTH ? `${truncateText(text, MAX_EXAMPLE_LENGTH)}…` : text;
  const isBlank = (value ?? '') === '';
  const quotation = isBlank ? 'a blank' : `“${excerpt.replace(/\s+/g, ' ')}”`;
  return line ? `For example, ${quotation} on line ${line}.` : `For example, ${quotation}.`;
}

/**
 * Counts what an import skips or changes, by a kind of `WORDING_BY_KIND`. `initialEntries` are the
 * `listEntries()` of an earlier step.
 */
export function createSkipReport(initialEntries = []) {
  const counts = Object.fromEntries(initialEntries.map(({ kind, count }) => [kind, count]));
  const examples = Object.fromEntries(initialEntries.map(({ kind, example }) => [kind, example]));

  return {
    /** `example` is `{ line, value }`, without `line` in JSON. The first of each kind is kept. */
    addItem(kind, example) {
      counts[kind] = (counts[kind] ?? 0) + 1;
      examples[kind] ??= example ? formatExample(example) : null;
    },

    listEntries() {
      return Object.entries(WORDING_BY_KIND)
        .filter(([kind]) => kind in counts)
        .map(([kind, [nouns, outcome]]) => ({
          kind,
          count: counts[kind],
          message: `${formatCount(counts[kind], ...nouns)} ${outcome}.`,
          example: examples[kind],
        }));
    },
  };
}
