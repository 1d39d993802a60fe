import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** The `crypto` service of tests. Web Crypto uses other threads, for which fake timers do not wait. */
export function createNodeCrypto() {
  return {
    createUuid: () => randomUUID(),
    createRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),

    async encryptBytes({ key, plaintext, additionalData }) {
      const nonce = randomBytes(NONCE_BYTE_COUNT);
      const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'hex'), nonce);
      cipher.setAAD(additionalData);
      const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
      return new Uint8Array(Buffer.concat(parts));
    },

    async decryptBytes({ key, ciphertext, additionalData }) {
      const nonce = ciphertext.slice(0, NONCE_BYTE_COUNT);
      const body = ciphertext.slice(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
      const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'hex'), nonce);
      decipher.setAAD(additionalData).setAuthTag(ciphertext.slice(-TAG_BYTE_COUNT));
      return new Uint8Array(Buffer.concat([decipher.update(body), decipher.final()]));
    },
  };
}
