import AsyncStorage from '@react-native-async-storage/async-storage';

/** Durable text values by key. Every method returns a promise; only a single write is atomic. */
export function createKeyValueStorage() {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    /** Resolves to `[key, text]` pairs, with null as the text of a missing key. */
    getItems: (keys) => AsyncStorage.multiGet(keys),
    setItem: (key, text) => AsyncStorage.setItem(key, text),
    removeItems: (keys) => AsyncStorage.multiRemove(keys),
  };
}
