import { Paths } from 'expo-file-system';
import { createPhotoFiles } from './createPhotoFiles';
import { createCaptureUri } from './temporaryImages';

const mockFiles = new Map();

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    listUris() {
      return [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    create() {}
    write(content) {
      mockFiles.set(this.uri, content);
    }
    async bytes() {
      return mockFiles.get(this.uri);
    }
    delete() {
      if (!this.exists) {
        throw new Error(`${this.uri} does not exist`);
      }
      this.listUris().forEach((uri) => mockFiles.delete(uri));
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

// The content of an image file is its size, and that of a draft is how it was encoded.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(sourceUri) {
      let targetSize;
      async function saveAsync(options) {
        const uri = 'file:///cache/ImageManipulator/draft.jpg';
        mockFiles.set(uri, { ...options, targetSize });
        return { uri };
      }
      return {
        resize(size) {
          targetSize = size;
        },
        renderAsync: async () => ({ ...mockFiles.get(sourceUri), saveAsync, release() {} }),
        release() {},
      };
    },
  },
}));

const SOURCE_URI = 'file:///cache/ImagePicker/source.heic';

describe('createPhotoFiles', () => {
  const photoFiles = createPhotoFiles();

  beforeEach(() => {
    mockFiles.clear();
    Paths.document = 'file:///documents';
  });

  it.each([
    [{ width: 3000, height: 4000 }, { height: 2048 }],
    [{ width: 4000, height: 3000 }, { width: 2048 }],
    [{ width: 600, height: 800 }, undefined],
  ])('replaces an image of %j with a JPEG resized to %j', async (size, targetSize) => {
    mockFiles.set(SOURCE_URI, size);
    const draftUri = await photoFiles.createDraft(SOURCE_URI);

    expect([...mockFiles]).toEqual([[draftUri, { format: 'jpeg', compress: 0.8, targetSize }]]);
  });

  it('saves a draft in the documents directory', async () => {
    mockFiles.set(SOURCE_URI, 'bytes');
    await photoFiles.saveDraft(SOURCE_URI, 'photos/1.jpg');

    expect(mockFiles.get('file:///documents/photos/1.jpg')).toBe('bytes');
  });

  it('locates, reads and deletes a photo after the documents directory moves', async () => {
    Paths.document = 'file:///moved';
    mockFiles.set('file:///moved/photos/1.jpg', 'bytes');

    expect(photoFiles.getUri('photos/1.jpg')).toBe('file:///moved/photos/1.jpg');
    expect(await photoFiles.readBytes('photos/1.jpg')).toBe('bytes');
    await photoFiles.deleteFile('photos/1.jpg');
    expect(photoFiles.hasFile('photos/1.jpg')).toBe(false);
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(photoFiles.deleteFile('photos/1.jpg')).resolves.toBeUndefined();
  });

  it.each(['deleteTemporaryFiles', 'deleteAllFiles'])(
    'deletes a capture that was never re-encoded in %s',
    async (methodName) => {
      mockFiles.set(createCaptureUri(), 'bytes');
      await photoFiles[methodName]();

      expect([...mockFiles.keys()]).toEqual([]);
    },
  );

  it('deletes every photo and temporary image, and nothing else', async () => {
    photoFiles.writeBytes('photos/1.jpg', 'bytes');
    mockFiles.set(SOURCE_URI, 'bytes').set('file:///documents/other', 'bytes');
    await photoFiles.deleteAllFiles();

    expect([...mockFiles.keys()]).toEqual(['file:///documents/other']);
  });
});
