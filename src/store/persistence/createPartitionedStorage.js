import { createWriteQueue } from './createWriteQueue';
import { planWrites } from './planWrites';
import { readStoredState } from './readStoredState';
import { buildStorageKey, listAppKeys, STORAGE_VERSION } from './storageFormat';

/**
 * The `storage` of zustand's `persist`. It splits the state over one key per field and month, and
 * writes only those whose reference changed. It writes nothing until `enableWrites` is called,
 * because `persist` would otherwise store the defaults over data that it failed to read.
 */
export function createPartitionedStorage({ keyValueStorage, onFailureChange }) {
  const writeQueue = createWriteQueue({ keyValueStorage, onFailureChange });
  // Null while writes are disabled.
  let previousState = null;

  return {
    async getItem() {
      return { state: await readStoredState(keyValueStorage), version: STORAGE_VERSION };
    },

    setItem(_name, { state }) {
      if (previousState) {
        writeQueue.enqueue(planWrites(previousState, state));
        previousState = state;
      }
    },

    /** `storedState` is what the storage holds now. */
    enableWrites(storedState) {
      previousState = storedState;
    },

    disableWrites() {
      previousState = null;
    },

    /**
     * Removes every key, `corrupt:` ones included, but those of the non-monthly `retainedNames`.
     * It bypasses the queue, which a failed write of a retained field may be blocking.
     */
    async removeAllExcept(retainedNames) {
      const retainedKeys = retainedNames.map((name) => buildStorageKey(name));
      const isRemoved = (key) => !retainedKeys.includes(key);
      writeQueue.discardWrites(isRemoved);
      await writeQueue.flush();
      const keys = (await listAppKeys(keyValueStorage)).filter(isRemoved);
      await keyValueStorage.removeItems(keys);
    },

    flushWrites: writeQueue.flush,
    countPendingWrites: writeQueue.countPendingWrites,
  };
}
