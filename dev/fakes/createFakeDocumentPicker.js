/** A picker in which the user chooses the file of `setDocument`, or cancels if there is none. */
export function createFakeDocumentPicker() {
  let selectedDocument = null;
  let copyCount = 0;

  return {
    async pickDocument() {
      if (!selectedDocument) {
        return null;
      }
      const { text, name = 'export', size = text.length } = selectedDocument;
      copyCount += 1;
      return {
        name,
        size,
        readText: async () => text,
        async deleteCopy() {
          copyCount -= 1;
        },
      };
    },
    /** Takes `{ text, name, size }`, of which only `text` is required, or null. */
    setDocument(nextDocument) {
      selectedDocument = nextDocument;
    },
    countCopies: () => copyCount,
  };
}
