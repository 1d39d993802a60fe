import { Directory, File, Paths } from 'expo-file-system';
import { PHOTO_DIRECTORY_NAME } from '../../domain/photos/photo';
import { reencodeImage } from './reencodeImage';
import { listTemporaryDirectories } from './temporaryImages';

function getFile(localPath) {
  return new File(Paths.document, localPath);
}

function deleteEntry(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

/**
 * The image files. A `localPath` is relative to the documents directory, which iOS moves. A draft
 * is a re-encoded image in the cache that has not been saved as a photo.
 */
export function createPhotoFiles() {
  /** Synchronous, so that a caller can store a file and its record in one step. */
  function writeBytes(localPath, bytes) {
    new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({ idempotent: true });
    getFile(localPath).write(bytes);
  }

  async function deleteTemporaryFiles() {
    listTemporaryDirectories().forEach(deleteEntry);
  }

  return {
    /** Resolves to the draft's URI, and deletes the temporary file `sourceUri`. */
    async createDraft(sourceUri) {
      try {
        return await reencodeImage(sourceUri);
      } finally {
        deleteEntry(new File(sourceUri));
      }
    },
    async saveDraft(draftUri, localPath) {
      writeBytes(localPath, await new File(draftUri).bytes());
    },
    deleteDraft: async (draftUri) => deleteEntry(new File(draftUri)),

    getUri: (localPath) => getFile(localPath).uri,
    hasFile: (localPath) => getFile(localPath).exists,
    readBytes: (localPath) => getFile(localPath).bytes(),
    writeBytes,
    deleteFile: async (localPath) => deleteEntry(getFile(localPath)),

    deleteTemporaryFiles,
    async deleteAllFiles() {
      deleteEntry(new Directory(Paths.document, PHOTO_DIRECTORY_NAME));
      await deleteTemporaryFiles();
    },
  };
}
