import { decodeJpegDataUri, encodeJpegDataUri } from './jpegDataUri';

/** Photo files held as data URIs in the Map `urisByPath`. Images are not re-encoded. */
export function createFakePhotoFiles(urisByPath = new Map()) {
  const draftUris = new Set();
  let mode = 'working';

  function writeFile(localPath, uri) {
    if (mode === 'diskFull') {
      throw new Error(`No space left to write "${localPath}"`);
    }
    urisByPath.set(localPath, uri);
  }

  return {
    async createDraft(sourceUri) {
      draftUris.add(sourceUri);
      return sourceUri;
    },
    saveDraft: async (draftUri, localPath) => writeFile(localPath, draftUri),
    async deleteDraft(draftUri) {
      draftUris.delete(draftUri);
    },

    getUri: (localPath) => urisByPath.get(localPath),
    hasFile: (localPath) => urisByPath.get(localPath) !== undefined,
    readBytes: async (localPath) => decodeJpegDataUri(urisByPath.get(localPath)),
    writeBytes: (localPath, bytes) => writeFile(localPath, encodeJpegDataUri(bytes)),
    async deleteFile(localPath) {
      urisByPath.delete(localPath);
    },

    deleteTemporaryFiles: async () => draftUris.clear(),
    async deleteAllFiles() {
      [...urisByPath.keys()].forEach((localPath) => urisByPath.delete(localPath));
      draftUris.clear();
    },

    /** Returns the path of every photo file and the URI of every draft. */
    listFiles: () => [...urisByPath.keys(), ...draftUris],
    modes: ['working', 'diskFull'],
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
