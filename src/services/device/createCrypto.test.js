import { aesDecryptAsync, aesEncryptAsync, digestStringAsync } from 'expo-crypto';
import { createCrypto } from './createCrypto';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  AESEncryptionKey: { import: async (text, encoding) => ({ text, encoding }) },
  AESSealedData: { fromCombined: (combined) => ({ combined }) },
  aesEncryptAsync: jest.fn(async () => ({ combined: async () => Uint8Array.of(2) })),
  aesDecryptAsync: jest.fn(async () => Uint8Array.of(1)),
  digestStringAsync: jest.fn(async () => 'ab12'),
  getRandomValues: (array) => array.fill(7),
}));

const PLAINTEXT = Uint8Array.of(1);
const CIPHERTEXT = Uint8Array.of(2);
const ADDITIONAL_DATA = Uint8Array.of(3);
const IMPORTED_KEY = { text: 'ff', encoding: 'hex' };

describe('createCrypto', () => {
  const crypto = createCrypto();

  it('takes random bytes from the native generator', () => {
    expect(crypto.createRandomBytes(2)).toEqual(Uint8Array.of(7, 7));
  });

  it('hashes with SHA-256', async () => {
    expect(await crypto.computeSha256('text')).toBe('ab12');
    expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', 'text');
  });

  it('encrypts to the combined form', async () => {
    expect(
      await crypto.encryptBytes({
        key: 'ff',
        plaintext: PLAINTEXT,
        additionalData: ADDITIONAL_DATA,
      }),
    ).toEqual(CIPHERTEXT);
    expect(aesEncryptAsync).toHaveBeenCalledWith(PLAINTEXT, IMPORTED_KEY, {
      additionalData: ADDITIONAL_DATA,
    });
  });

  it('decrypts the combined form', async () => {
    expect(
      await crypto.decryptBytes({
        key: 'ff',
        ciphertext: CIPHERTEXT,
        additionalData: ADDITIONAL_DATA,
      }),
    ).toEqual(PLAINTEXT);
    expect(aesDecryptAsync).toHaveBeenCalledWith({ combined: CIPHERTEXT }, IMPORTED_KEY, {
      additionalData: ADDITIONAL_DATA,
    });
  });
});
