import { encodeHex } from '../../src/domain/photos/recoveryCode';

const NONCE_BYTE_COUNT = 12;

function createRandomBytes(byteCount) {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}

function importKey(hexKey) {
  const bytes = Uint8Array.from(hexKey.match(/../g), (pair) => parseInt(pair, 16));
  return crypto.subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
}

/** The `crypto` service on the Web Crypto API of browsers and Node. */
export function createWebCrypto() {
  return {
    createUuid: () => crypto.randomUUID(),
    createRandomBytes,

    async computeSha256(text) {
      const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
      return encodeHex(new Uint8Array(digest));
    },

    async encryptBytes({ key, plaintext, additionalData }) {
      const iv = createRandomBytes(NONCE_BYTE_COUNT);
      const algorithm = { name: 'AES-GCM', iv, additionalData };
      const body = await crypto.subtle.encrypt(algorithm, await importKey(key), plaintext);
      return new Uint8Array([...iv, ...new Uint8Array(body)]);
    },

    async decryptBytes({ key, ciphertext, additionalData }) {
      const iv = ciphertext.slice(0, NONCE_BYTE_COUNT);
      const body = ciphertext.slice(NONCE_BYTE_COUNT);
      const algorithm = { name: 'AES-GCM', iv, additionalData };
      return new Uint8Array(await crypto.subtle.decrypt(algorithm, await importKey(key), body));
    },
  };
}
