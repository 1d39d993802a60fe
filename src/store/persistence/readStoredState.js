import { parseJson } from '../../domain/json';
import {
  INITIAL_STORED_STATE,
  KEY_PREFIX,
  parseStorageKey,
  STORAGE_VERSION,
  STORED_FIELDS,
} from './storageFormat';

class StoredDataError extends Error {
  /** @param {'corrupt' | 'newerVersion'} kind */
  constructor(kind, message, corruptKeys = []) {
    super(message);
    this.name = 'StoredDataError';
    this.kind = kind;
    this.corruptKeys = corruptKeys;
  }
}

/** Reads every stored field and writes nothing. Throws a StoredDataError if one is unusable. */
export async function readStoredState(keyValueStorage) {
  const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const state = {};
  const corruptKeys = [];

  for (const [key, text] of await keyValueStorage.getItems(keys)) {
    const { fieldName, month } = parseStorageKey(key);
    const value = parseJson(text);
    if (!STORED_FIELDS[fieldName]?.isValid(value)) {
      corruptKeys.push(key);
    } else if (month) {
      state[fieldName] ??= {};
      state[fieldName][month] = value;
    } else {
      state[fieldName] = value;
    }
  }

  if (state.formatVersion > STORAGE_VERSION) {
    const message = `formatVersion ${state.formatVersion} is greater than ${STORAGE_VERSION}`;
    throw new StoredDataError('newerVersion', message);
  }
  if (corruptKeys.length > 0) {
    const message = `Invalid value at keys: ${corruptKeys.join(', ')}`;
    throw new StoredDataError('corrupt', message, corruptKeys);
  }
  return { ...INITIAL_STORED_STATE, ...state };
}
