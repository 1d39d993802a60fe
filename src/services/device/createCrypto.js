import { randomUUID } from 'expo-crypto';

/** Cryptographic primitives. */
export function createCrypto() {
  return { createUuid: () => randomUUID() };
}
