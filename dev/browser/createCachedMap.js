/** A synchronous write-through cache of `asyncMap`, which is complete after `loadPromise`. */
export function createCachedMap(asyncMap) {
  const cache = new Map();

  async function loadEntries() {
    const keys = await asyncMap.keys();
    await Promise.all(keys.map(async (key) => cache.set(key, await asyncMap.get(key))));
  }

  return {
    loadPromise: loadEntries(),
    get: (key) => cache.get(key),
    keys: () => cache.keys(),
    set(key, value) {
      cache.set(key, value);
      asyncMap.set(key, value);
    },
    delete(key) {
      cache.delete(key);
      asyncMap.delete(key);
    },
  };
}
