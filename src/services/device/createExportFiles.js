import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands JSON files to the share sheet. They are kept in the cache, which no OS backup includes. */
export function createExportFiles() {
  const directory = new Directory(Paths.cache, 'exports');

  async function deleteFiles() {
    if (directory.exists) {
      directory.delete();
    }
  }

  /** Resolves when the share sheet closes, whether the user saved the file or cancelled. */
  async function shareJson(fileName, text) {
    // Only the previous file is deleted: on Android the receiving app reads this one later.
    await deleteFiles();
    directory.create();
    const file = new File(directory, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  }

  return { shareJson, deleteFiles };
}
