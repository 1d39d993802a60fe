import * as SecureStore from 'expo-secure-store';

/** Short secrets, in the iOS keychain or under an Android Keystore key. */
export function createSecureStorage() {
  // A keychain item that moved to a new phone would make two phones share one backup.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  return {
    /** Resolves to null if `key` has no value. */
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, text) => SecureStore.setItemAsync(key, text, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
