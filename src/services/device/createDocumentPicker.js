import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/**
 * @typedef {object} PickedDocument A temporary copy of the file that the user chose.
 * @property {string} name
 * @property {number} size In bytes.
 * @property {() => Promise<string>} readText On iOS, rejects if the content is not text.
 * @property {() => Promise<void>} deleteCopy
 */

/** The system's file picker. It offers every type, since `.cluedata` has no MIME type. */
export function createDocumentPicker() {
  /** @returns {Promise<PickedDocument | null>} Null if the user cancels. */
  async function pickDocument() {
    // The iOS picker always returns a copy; with a second one, the first would be left behind.
    const result = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' });
    if (result.canceled) {
      return null;
    }
    const [{ name, uri }] = result.assets;
    const file = new File(uri);
    return {
      name,
      // An Android provider may omit the size of the asset.
      size: file.size,
      readText: () => file.text(),
      deleteCopy: async () => file.delete(),
    };
  }

  return { pickDocument };
}
