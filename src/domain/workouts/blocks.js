import { updateById } from '../lists';
import { getExercise } from './exercises';
import { findPreviousSets, findPreviousWorkout } from './history';
import { createRow, fillRows, hasRowInput, isRowComplete, parseRow } from './rows';
import { groupSets } from './workout';

// A block is one exercise's card in a workout that is being logged or edited:
// `{ id, exerciseId, unit, previousSets, rows }`. `unit` is that of new rows. `previousSets` are
// copied when the block is created, so that logging a set never reads the history.

function countOccurrences(items, exerciseId) {
  return items.filter((item) => item.exerciseId === exerciseId).length;
}

/** Returns whether `profile.weightUnit` was changed after the start of `previousWorkout`. */
function hasUnitChangedSince(previousWorkout, { weightUnitChangedAt }) {
  return (
    Boolean(previousWorkout && weightUnitChangedAt) &&
    weightUnitChangedAt > previousWorkout.startedAt
  );
}

/**
 * Appends a block for each `{ exerciseId, setCount }` of `exercises`. Without `setCount` it has as
 * many rows as last time. Rows keep last time's units, unless `profile.weightUnit` has changed
 * since. `workout` is the one that the blocks belong to.
 */
export function appendBlocks(blocks, exercises, { workout, workouts, profile, createUuid }) {
  const result = [...blocks];
  for (const { exerciseId, setCount } of exercises) {
    const groupIndex = countOccurrences(result, exerciseId);
    const previousSets = findPreviousSets({ workouts, workout, exerciseId, groupIndex });
    const previousWorkout = findPreviousWorkout({ workouts, workout, exerciseId });
    const inheritedUnits = hasUnitChangedSince(previousWorkout, profile)
      ? []
      : previousSets.map((set) => set.unit);
    const unit = inheritedUnits.at(-1) ?? profile.weightUnit;
    const rows = Array.from({ length: setCount ?? Math.max(1, previousSets.length) }, (_, index) =>
      createRow(createUuid(), inheritedUnits[index] ?? unit),
    );
    result.push({ id: createUuid(), exerciseId, unit, previousSets, rows });
  }
  return result;
}

/** Returns the blocks in which the finished `workout` is edited. */
export function convertWorkoutToBlocks(workout, workouts) {
  return groupSets(workout.sets).map(({ exerciseId, sets }, index, groups) => {
    const groupIndex = countOccurrences(groups.slice(0, index), exerciseId);
    return {
      id: sets[0].id,
      exerciseId,
      unit: sets.at(-1).unit,
      previousSets: findPreviousSets({ workouts, workout, exerciseId, groupIndex }),
      rows: sets.map(({ id, weight, reps, unit }) => ({ id, weight, reps, unit, isLogged: true })),
    };
  });
}

/** Returns the complete rows of `blocks` as the sets of a finished workout. */
export function listLoggedSets(blocks) {
  return blocks
    .flatMap(({ exerciseId, rows }) =>
      rows
        .filter(isRowComplete)
        .map((row) => ({ id: row.id, exerciseId, ...parseRow(row).values })),
    )
    .map((set, order) => ({ ...set, order }));
}

export function updateRow(block, rowId, changes) {
  return { ...block, rows: updateById(block.rows, rowId, (row) => ({ ...row, ...changes })) };
}

/** Relabels the rows of `block` without converting their weights. */
export function setBlockUnit(block, unit, { includesLoggedRows }) {
  const rows = block.rows.map((row) =>
    row.isLogged && !includesLoggedRows ? row : { ...row, unit },
  );
  return { ...block, unit, rows };
}

/** Returns the exercise id of each row that has input but would not be saved. */
export function listUnloggedExerciseIds(blocks) {
  return blocks.flatMap(({ exerciseId, rows }) =>
    rows.filter((row) => hasRowInput(row) && !isRowComplete(row)).map(() => exerciseId),
  );
}

/** Marks every row that has input as logged, with placeholders for its empty fields. */
export function logTypedRows(blocks, customExercises) {
  return blocks.map((block) => {
    const exercise = getExercise(customExercises, block.exerciseId);
    const filledRows = fillRows(block.rows, block.previousSets, exercise);
    const rows = block.rows.map((row, index) =>
      hasRowInput(row) ? { ...filledRows[index], isLogged: true } : row,
    );
    return { ...block, rows };
  });
}
