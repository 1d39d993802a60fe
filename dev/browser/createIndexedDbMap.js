import { createStore, del, get, keys, set } from 'idb-keyval';

/** The part of a Map that the fakes use, asynchronous and kept in the database `name`. */
export function createIndexedDbMap(name) {
  const store = createStore(name, 'values');
  return {
    get: (key) => get(key, store),
    set: (key, value) => set(key, value, store),
    delete: (key) => del(key, store),
    keys: () => keys(store),
  };
}
