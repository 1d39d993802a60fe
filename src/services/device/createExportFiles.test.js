import { shareAsync } from 'expo-sharing';
import { createExportFiles } from './createExportFiles';

// Maps each URI to its text, or to null for a directory.
const mockEntries = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(parent, name) {
      this.parent = parent;
      this.uri = `${parent.uri}/${name}`;
    }

    get exists() {
      return mockEntries.has(this.uri);
    }

    create() {
      mockEntries.set(this.uri, null);
    }

    write(text) {
      if (!this.parent.exists) {
        throw new Error(`Directory ${this.parent.uri} does not exist`);
      }
      mockEntries.set(this.uri, text);
    }

    delete() {
      if (!this.exists) {
        throw new Error(`${this.uri} does not exist`);
      }
      const uris = [...mockEntries.keys()].filter((uri) => uri.startsWith(this.uri));
      uris.forEach((uri) => mockEntries.delete(uri));
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } };
});

beforeEach(() => mockEntries.clear());

describe('createExportFiles', () => {
  it('shares a JSON file from the cache', async () => {
    await createExportFiles().shareJson('export.json', '{}');

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/export.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('keeps only the latest file', async () => {
    const exportFiles = createExportFiles();
    await exportFiles.shareJson('first.json', '1');
    await exportFiles.shareJson('second.json', '2');

    expect([...mockEntries.values()]).toEqual([null, '2']);
  });

  it('deletes every file', async () => {
    const exportFiles = createExportFiles();
    await exportFiles.shareJson('export.json', '{}');
    await exportFiles.deleteFiles();

    expect(mockEntries.size).toBe(0);
  });
});
