import { CORRUPT_KEY_PREFIX, listAppKeys } from './storageFormat';

/** Moves each value to a `corrupt:` key. The timestamp keeps earlier copies of the same key. */
export async function quarantineKeys(keyValueStorage, keys, now) {
  for (const [key, text] of await keyValueStorage.getItems(keys)) {
    await keyValueStorage.setItem(`${CORRUPT_KEY_PREFIX}${now.getTime()}:${key}`, text ?? '');
    await keyValueStorage.removeItems([key]);
  }
}

/** Returns the unparsed text of every key. Keys are read singly, so one failure hides no other. */
export async function readRawValues(keyValueStorage) {
  const values = {};
  const unreadableKeys = [];
  for (const key of await listAppKeys(keyValueStorage)) {
    try {
      Object.assign(values, Object.fromEntries(await keyValueStorage.getItems([key])));
    } catch {
      unreadableKeys.push(key);
    }
  }
  return { values, unreadableKeys };
}
