import { isInRange, parseDecimal } from '../numbers';
import { REPS_RANGE, WEIGHT_RANGE } from '../workouts/schemas';

const UNITS_BY_LABEL = new Map([
  ['kg', 'kg'],
  ['lb', 'lb'],
  ['lbs', 'lb'],
]);
// "1,050" is a plausible weight with either meaning of the comma, whereas "20,412" is a decimal.
const AMBIGUOUS_COMMA_PATTERN = /^1,\d{3}$/;

/** Returns 0 for an empty `text`, and NaN for one that is not an unsigned decimal. */
function parseNumberCell(text) {
  if (text === '') {
    return 0;
  }
  return AMBIGUOUS_COMMA_PATTERN.test(text) ? NaN : parseDecimal(text.replace(',', '.'));
}

/** Returns `kg` or `lb`, or null for any other `label`. */
export function parseUnit(label) {
  return UNITS_BY_LABEL.get(label.toLowerCase()) ?? null;
}

/**
 * Returns the set of `row`, or null after adding the reason to `report`. Its `unit` is null if
 * the row has no unit cell.
 */
export function parseSet(row, report) {
  const { line, exerciseName } = row;
  const reps = parseNumberCell(row.reps);
  const weight = parseNumberCell(row.weight);
  const unit = row.unit ? parseUnit(row.unit) : null;
  if (reps === 0) {
    report.addItem('missingReps', { line, value: exerciseName });
  } else if (!Number.isInteger(reps) || !isInRange(reps, REPS_RANGE)) {
    report.addItem('invalidReps', { line, value: row.reps });
  } else if (!isInRange(weight, WEIGHT_RANGE)) {
    report.addItem('invalidWeight', { line, value: row.weight });
  } else if (row.unit && unit === null) {
    report.addItem('invalidUnit', { line, value: row.unit });
  } else if (exerciseName === '') {
    report.addItem('missingExercise', { line, value: exerciseName });
  } else {
    return { exerciseName, reps, weight, unit };
  }
  return null;
}
