import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { createDocumentPicker } from './createDocumentPicker';

const ORIGINAL_URI = 'content://documents/strong.csv';
const mockTextsByUri = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    size: mockTextsByUri.get(uri).length,
    text: async () => mockTextsByUri.get(uri),
    delete: () => mockTextsByUri.delete(uri),
  })),
}));

/** iOS opens its picker with `asCopy`; both platforms copy again for `copyToCacheDirectory`. */
async function simulatePick({ copyToCacheDirectory }) {
  const uris = [
    ORIGINAL_URI,
    Platform.OS === 'ios' && 'file:///tmp/Inbox/strong.csv',
    copyToCacheDirectory && 'file:///cache/DocumentPicker/1.csv',
  ].filter(Boolean);
  uris.forEach((uri) => mockTextsByUri.set(uri, 'a;b'));
  return { canceled: false, assets: [{ name: 'strong.csv', uri: uris.at(-1), size: null }] };
}

describe('createDocumentPicker', () => {
  beforeEach(() => getDocumentAsync.mockImplementation(simulatePick));

  it('returns the name, size and text', async () => {
    const { name, size, readText } = await createDocumentPicker().pickDocument();

    expect([name, size, await readText()]).toEqual(['strong.csv', 3, 'a;b']);
  });

  it('deletes every copy and keeps the original', async () => {
    await (await createDocumentPicker().pickDocument()).deleteCopy();

    expect([...mockTextsByUri.keys()]).toEqual([ORIGINAL_URI]);
  });

  it('returns null if the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createDocumentPicker().pickDocument()).toBeNull();
  });
});
