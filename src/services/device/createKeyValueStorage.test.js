import { createKeyValueStorage } from './createKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

describe('createKeyValueStorage', () => {
  const storage = createKeyValueStorage();

  it('reads pairs, with null for a missing key', async () => {
    await storage.setItem('stored', 'text');

    expect(await storage.getItems(['stored', 'missing'])).toEqual([
      ['stored', 'text'],
      ['missing', null],
    ]);
  });

  it('no longer lists a removed key', async () => {
    await storage.setItem('removed', 'text');
    await storage.removeItems(['removed']);

    expect(await storage.getAllKeys()).not.toContain('removed');
  });
});
