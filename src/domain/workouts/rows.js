import { memoizeByReference } from '../memoizeByReference';
import { isWeightOptional } from './exercises';
import { setValuesSchema } from './schemas';
import { convertWeight } from './volume';

// A row is a set that is being entered: `{ id, weight, reps, unit, isLogged }`. `weight` and `reps`
// are typed text, or the exact stored number for as long as the user has not edited it.

export function createRow(id, unit) {
  return { id, weight: '', reps: '', unit, isLogged: false };
}

/** Returns `{ values, errors }`: the parsed set or null, and a message for each invalid field. */
export const parseRow = memoizeByReference(({ reps, weight, unit }) => {
  try {
    const values = setValuesSchema.validateSync({ reps, weight, unit }, { abortEarly: false });
    return { values, errors: {} };
  } catch (error) {
    const errors = Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
    return { values: null, errors };
  }
});

/** Returns whether `row` will be saved. A logged row is not while an edit leaves it invalid. */
export function isRowComplete(row) {
  return row.isLogged && parseRow(row).values !== null;
}

export function hasRowInput(row) {
  return row.weight !== '' || row.reps !== '';
}

/**
 * Returns `rows` with each empty field set to its placeholder: the value at the same index of
 * `previousSets`, or else that of the row above.
 */
export function fillRows(rows, previousSets, exercise) {
  const defaultWeight = isWeightOptional(exercise) ? 0 : '';
  const filledRows = [];
  rows.forEach((row, index) => {
    if (row.weight !== '' && row.reps !== '') {
      filledRows.push(row);
      return;
    }
    const source = previousSets[index] ?? (index > 0 ? parseRow(filledRows.at(-1)).values : null);
    const weight = source ? convertPlaceholderWeight(source, row.unit) : defaultWeight;
    filledRows.push({
      ...row,
      weight: row.weight === '' ? weight : row.weight,
      reps: row.reps === '' ? (source?.reps ?? '') : row.reps,
    });
  });
  return filledRows;
}

/** A converted weight is rounded to 0.5, because no equipment is marked 110.231 lb. */
function convertPlaceholderWeight(set, unit) {
  return set.unit === unit ? set.weight : Math.round(convertWeight(set, unit) * 2) / 2;
}
