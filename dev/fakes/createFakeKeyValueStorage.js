// Android cannot read a larger value.
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

/** Key-value storage on `values`: a Map, or an object with asynchronous methods of the same names. */
export function createFakeKeyValueStorage(values = new Map()) {
  let mode = 'working';

  async function getItem(key) {
    const text = (await values.get(key)) ?? null;
    if (mode === 'readFailure' || text?.length > MAX_READABLE_LENGTH) {
      throw new Error(`Cannot read key "${key}"`);
    }
    return [key, text];
  }

  return {
    getAllKeys: async () => [...(await values.keys())],
    getItems: (keys) => Promise.all(keys.map(getItem)),
    async setItem(key, text) {
      if (mode === 'diskFull') {
        throw new Error(`No space left to write key "${key}"`);
      }
      await values.set(key, text);
    },
    async removeItems(keys) {
      await Promise.all(keys.map((key) => values.delete(key)));
    },
    modes: ['working', 'readFailure', 'diskFull'],
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
