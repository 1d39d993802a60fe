import { compareChronologically, getMonth } from './dates';
import { memoizeByReference } from './memoizeByReference';
import { calculateSum } from './numbers';

// A collection holds records by month: `{ '2027-01': [...] }`. A month is never empty and is
// sorted by date. An update keeps the reference of every month that it does not change.

export function getRecordDate(record) {
  return record.date ?? record.takenAt;
}

function getRecordMonth(record) {
  return getMonth(getRecordDate(record));
}

function compareRecordDates(first, second) {
  return compareChronologically(getRecordDate(first), getRecordDate(second));
}

/** Adds `records`, whose ids must not be in `collection` yet. */
export function addRecords(collection, records) {
  const changedMonths = {};
  for (const record of records) {
    const month = getRecordMonth(record);
    changedMonths[month] ??= [...(collection[month] ?? [])];
    changedMonths[month].push(record);
  }
  Object.values(changedMonths).forEach((monthRecords) => monthRecords.sort(compareRecordDates));
  return { ...collection, ...changedMonths };
}

export function removeRecord(collection, record) {
  const month = getRecordMonth(record);
  if (!collection[month]?.some(({ id }) => id === record.id)) {
    return collection;
  }
  const result = { ...collection, [month]: collection[month].filter(({ id }) => id !== record.id) };
  if (result[month].length === 0) {
    delete result[month];
  }
  return result;
}

/** Adds or replaces `record`. An edit passes the stored version, which may be in another month. */
export function saveRecord(collection, record, storedRecord) {
  const withoutStoredRecord = storedRecord ? removeRecord(collection, storedRecord) : collection;
  return addRecords(removeRecord(withoutStoredRecord, record), [record]);
}

/** Returns the months that have records, newest first. */
export const listMonths = memoizeByReference((collection) =>
  Object.keys(collection).sort().reverse(),
);

/** Searches from the newest month, so an id that is not stored costs a full scan. */
export function findRecord(collection, id) {
  for (const month of listMonths(collection)) {
    const record = collection[month].find((candidate) => candidate.id === id);
    if (record) {
      return record;
    }
  }
  return null;
}

/** Returns every record, newest first. */
export const listRecords = memoizeByReference((collection) =>
  [].concat(...listMonths(collection).map((month) => [...collection[month]].reverse())),
);

export function listRecordsOn(collection, date) {
  return (collection[getMonth(date)] ?? []).filter((record) => getRecordDate(record) === date);
}

/** Returns the records from `startDate` to `endDate` inclusive, oldest first. */
export function listRecordsBetween(collection, startDate, endDate) {
  return listMonths(collection)
    .filter((month) => month >= getMonth(startDate) && month <= getMonth(endDate))
    .reverse()
    .flatMap((month) => collection[month])
    .filter((record) => getRecordDate(record) >= startDate && getRecordDate(record) <= endDate);
}

export function countRecords(collection) {
  return calculateSum(Object.values(collection).map((records) => records.length));
}

export function hasRecords(collection) {
  return listMonths(collection).length > 0;
}

/**
 * Applies `transform` to each record from `firstMonth` on. `transform` must keep the record's
 * date, and returns the same object to leave it unchanged.
 */
export function mapRecords(collection, transform, firstMonth = '') {
  const changedMonths = {};
  for (const month of listMonths(collection).filter((candidate) => candidate >= firstMonth)) {
    const records = collection[month].map((record) => transform(record));
    if (records.some((record, index) => record !== collection[month][index])) {
      changedMonths[month] = records;
    }
  }
  return hasRecords(changedMonths) ? { ...collection, ...changedMonths } : collection;
}
