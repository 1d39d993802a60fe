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

const plaintext = Uint8Array.of(1);
const ciphertext = Uint8Array.of(2);
const additionalData = Uint8Array.of(3);
const importedKey = { text: 'ff', encoding: 'hex' };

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
    expect(await crypto.encryptBytes({ key: 'ff', plaintext, additionalData })).toEqual(ciphertext);
    expect(aesEncryptAsync).toHaveBeenCalledWith(plaintext, importedKey, { additionalData });
  });

  it('decrypts the combined form', async () => {
    expect(await crypto.decryptBytes({ key: 'ff', ciphertext, additionalData })).toEqual(plaintext);
    expect(aesDecryptAsync).toHaveBeenCalledWith({ combined: ciphertext }, importedKey, {
      additionalData,
    });
  });
});
