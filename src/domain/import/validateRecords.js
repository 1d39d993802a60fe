import { getMonth } from '../dates';
import { getRecordDate } from '../monthlyRecords';
import { createRecordParsers, parseProfile } from './recordParsers';

// A month is one stored value, and Android cannot read one over 2 MB.
const MAX_MONTH_BYTE_COUNT = 1_500_000;

/** Returns `reserveSpace(monthKey, record)`, which returns whether `record` fits in that month. */
function createMonthQuota() {
  const encoder = new TextEncoder();
  const byteCounts = {};
  return (monthKey, record) => {
    byteCounts[monthKey] ??= 0;
    byteCounts[monthKey] += encoder.encode(JSON.stringify(record)).length;
    return byteCounts[monthKey] <= MAX_MONTH_BYTE_COUNT;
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
  const date = getRecordDate(record);
  if (!date) {
    return null;
  }
  if (date > latestDate) {
    return 'futureDate';
  }
  return reserveSpace(`${fieldName}:${getMonth(date)}`, record) ? null : 'monthFull';
}

function describeRecord(value) {
  const labels = [value?.name, value?.date, value?.takenAt, value?.startDate];
  return labels.filter((label) => label && typeof label === 'string').join(', ') || value;
}

/**
 * Resolves to `{ records, profile }`: the valid records of `file` by store field, and its profile
 * or null. The others are added to `report`. `onProgress(fraction)` is awaited after each record.
 */
export async function validateRecords(file, { latestDate, report, onProgress }) {
  const parsers = createRecordParsers();
  const fieldNames = Object.keys(parsers);
  const items = fieldNames.flatMap((fieldName) =>
    (file[fieldName] ?? []).map((value) => ({ fieldName, value })),
  );
  const records = Object.fromEntries(fieldNames.map((fieldName) => [fieldName, []]));
  const limits = { latestDate, reserveSpace: createMonthQuota() };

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
