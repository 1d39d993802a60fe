import { getMonth } from '../dates';
import { getRecordDate } from '../monthlyRecords';
import { MIN_YEAR } from './parseDates';
import { createRecordParsers, parseProfile } from './recordParsers';

// Android cannot read a stored value over 2 MB.
const MAX_VALUE_BYTE_COUNT = 1_500_000;

/**
 * Returns `reserveSpace(fieldName, record)`, which returns whether `record` fits in its stored
 * value: a month of a collection of `state`, or a whole list.
 */
function createStorageQuota(state) {
  const encoder = new TextEncoder();
  const countBytes = (value) => encoder.encode(JSON.stringify(value)).length;
  const byteCounts = {};
  return (fieldName, record) => {
    const date = getRecordDate(record);
    const month = date && getMonth(date);
    const key = `${fieldName}:${month}`;
    byteCounts[key] ??= countBytes(month ? (state[fieldName][month] ?? []) : state[fieldName]);
    byteCounts[key] += countBytes(record);
    return byteCounts[key] <= MAX_VALUE_BYTE_COUNT;
  };
}

function parseOrNull(parseValue, value) {
  try {
    return parseValue(value);
  } catch {
    return null;
  }
}

function findSkipKind(fieldName, record, { latestDate, reserveSpace }) {
  if (!record) {
    return 'invalidRecord';
  }
  const date = getRecordDate(record) ?? record.startDate;
  if (date < `${MIN_YEAR}-01-01`) {
    return 'invalidDate';
  }
  if (getRecordDate(record) > latestDate) {
    return 'futureDate';
  }
  return reserveSpace(fieldName, record) ? null : 'quotaExceeded';
}

function describeRecord(value) {
  const labels = [value?.name, value?.date, value?.takenAt, value?.startDate];
  return labels.filter((label) => label && typeof label === 'string').join(', ') || value;
}

/**
 * Resolves to `{ records, profile }`: the valid records of `file` by store field, and its profile
 * or null. The others are added to `report`. `onProgress(fraction)` is awaited after each record.
 */
export async function validateRecords(file, { state, latestDate, report, onProgress }) {
  const parsers = createRecordParsers();
  const fieldNames = Object.keys(parsers);
  const items = fieldNames.flatMap((fieldName) =>
    (file[fieldName] ?? []).map((value) => ({ fieldName, value })),
  );
  const records = Object.fromEntries(fieldNames.map((fieldName) => [fieldName, []]));
  const limits = { latestDate, reserveSpace: createStorageQuota(state) };

  for (const [index, { fieldName, value }] of items.entries()) {
    const record = parseOrNull(parsers[fieldName], value);
    const skipKind = findSkipKind(fieldName, record, limits);
    if (skipKind) {
      report.addItem(skipKind, { value: describeRecord(value) });
    } else {
      records[fieldName].push(record);
    }
    await onProgress((index + 1) / items.length);
  }

  const profile = file.isOwnExport ? parseOrNull(parseProfile, file.profile) : null;
  return { records, profile };
}
