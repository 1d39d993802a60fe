import { buildStorageKey, FIELD_NAMES, STORED_FIELDS } from './storageFormat';

function excludeRecords(records, excludedRecords) {
  const excludedIds = new Set(excludedRecords.map(({ id }) => id));
  return records.filter(({ id }) => !excludedIds.has(id));
}

/** Returns the writes that copy each moved record to its new month while removing none. */
function planMoveWrites(changes) {
  if (changes.length < 2) {
    return [];
  }
  const removedIds = new Set(
    changes.flatMap(({ previous, next }) => excludeRecords(previous, next)).map(({ id }) => id),
  );
  return changes
    .filter(({ next }) => next.some(({ id }) => removedIds.has(id)))
    .map(({ key, previous, next }) => ({
      key,
      value: [...next, ...excludeRecords(previous, next)],
    }));
}

function planMonthWrites(fieldName, previousCollection, nextCollection) {
  const changes = Object.keys({ ...previousCollection, ...nextCollection })
    .filter((month) => previousCollection[month] !== nextCollection[month])
    .map((month) => ({
      key: buildStorageKey(fieldName, month),
      previous: previousCollection[month] ?? [],
      next: nextCollection[month] ?? [],
    }));
  const finalWrites = changes.map(({ key, next }) => ({
    key,
    value: next.length > 0 ? next : null,
  }));
  return [...planMoveWrites(changes), ...finalWrites];
}

/**
 * Returns the ordered `{ key, value }` writes that turn stored `previousState` into `nextState`.
 * A null value removes the key. After any prefix of the writes, every record that is in both
 * states is stored at least once.
 */
export function planWrites(previousState, nextState) {
  const changedNames = FIELD_NAMES.filter((name) => previousState[name] !== nextState[name]);
  return changedNames.flatMap((name) => {
    const { initialValue, isMonthly } = STORED_FIELDS[name];
    if (isMonthly) {
      return planMonthWrites(name, previousState[name], nextState[name]);
    }
    const value = nextState[name] === initialValue ? null : nextState[name];
    return [{ key: buildStorageKey(name), value }];
  });
}
