import { RAW_EXPORT_FORMAT } from '../../domain/export/exportFormat';
import { extractJsonObjects } from '../../domain/json';
import { applyWrite } from './createWriteQueue';
import { planWrites } from './planWrites';
import {
  CORRUPT_KEY_PREFIX,
  INITIAL_STORED_STATE,
  listAppKeys,
  parseStorageKey,
  STORED_FIELDS,
} from './storageFormat';
import { hasStoredShape } from './storedShapes';

/** Returns the storage keys of the values in `state` that have the wrong shape. */
export function listMalformedKeys(state) {
  return planWrites(INITIAL_STORED_STATE, state)
    .filter(({ key, value }) => value && !hasStoredShape(parseStorageKey(key).fieldName, value))
    .map(({ key }) => key);
}

/** Returns the intact records of `text`, or null if it has none or `key` holds no records. */
function extractIntactRecords(key, text) {
  const { fieldName } = parseStorageKey(key);
  const records = extractJsonObjects(text).filter((record) => hasStoredShape(fieldName, [record]));
  return records.length > 0 && STORED_FIELDS[fieldName]?.isValid(records) ? records : null;
}

/**
 * Copies each value to a `corrupt:` key, then leaves only its intact records at the original key.
 * The timestamp keeps earlier copies of the same key.
 */
export async function quarantineKeys(keyValueStorage, keys, now) {
  for (const [key, storedText] of await keyValueStorage.getItems(keys)) {
    const text = storedText ?? '';
    await keyValueStorage.setItem(`${CORRUPT_KEY_PREFIX}${now.getTime()}:${key}`, text);
    await applyWrite(keyValueStorage, { key, value: extractIntactRecords(key, text) });
  }
}

/** Returns the unparsed text of every key. Keys are read singly, so one failure hides no other. */
export async function buildRawExport(keyValueStorage) {
  const values = {};
  const unreadableKeys = [];
  for (const key of await listAppKeys(keyValueStorage)) {
    try {
      Object.assign(values, Object.fromEntries(await keyValueStorage.getItems([key])));
    } catch {
      unreadableKeys.push(key);
    }
  }
  return { format: RAW_EXPORT_FORMAT, values, unreadableKeys };
}
