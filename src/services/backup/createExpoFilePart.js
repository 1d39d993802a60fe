/** The `createFilePart` for expo/fetch. React Native cannot construct a Blob from bytes. */
export function createExpoFilePart(bytes) {
  return { name: 'photo', type: 'application/octet-stream', bytes: async () => bytes };
}
