import { setItemAsync } from 'expo-secure-store';
import { createSecureStorage } from './createSecureStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

describe('createSecureStorage', () => {
  const storage = createSecureStorage();

  it('returns a stored value', async () => {
    await storage.setItem('key', 'secret');

    expect(await storage.getItem('key')).toBe('secret');
  });

  it('returns null for a removed value', async () => {
    await storage.setItem('key', 'secret');
    await storage.removeItem('key');

    expect(await storage.getItem('key')).toBeNull();
  });

  it('restricts a value to this device', async () => {
    await storage.setItem('key', 'secret');

    expect(setItemAsync).toHaveBeenCalledWith('key', 'secret', { keychainAccessible: 1 });
  });
});
