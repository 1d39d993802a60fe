import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

/**
 * Cryptographic primitives. Digests and keys are hexadecimal strings. Encryption is AES-256-GCM,
 * and a ciphertext is the random 12-byte nonce, the encrypted bytes and the 16-byte tag.
 */
export function createCrypto() {
  return {
    createUuid: () => randomUUID(),

    // expo-crypto's `getRandomBytes` can fall back to Math.random in a development build.
    createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

    computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),

    async encryptBytes({ key, plaintext, additionalData }) {
      const aesKey = await AESEncryptionKey.import(key, 'hex');
      const sealedData = await aesEncryptAsync(plaintext, aesKey, { additionalData });
      return sealedData.combined();
    },

    /** Rejects unless `ciphertext` is intact and `key` and `additionalData` match it. */
    async decryptBytes({ key, ciphertext, additionalData }) {
      const aesKey = await AESEncryptionKey.import(key, 'hex');
      return aesDecryptAsync(AESSealedData.fromCombined(ciphertext), aesKey, { additionalData });
    },
  };
}
