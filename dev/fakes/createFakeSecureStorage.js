/** Secure storage on `values`: a Map, or an object with asynchronous methods of the same names. */
export function createFakeSecureStorage(values = new Map()) {
  return {
    getItem: async (key) => (await values.get(key)) ?? null,
    async setItem(key, text) {
      await values.set(key, text);
    },
    async removeItem(key) {
      await values.delete(key);
    },
    listKeys: async () => [...(await values.keys())],
  };
}
