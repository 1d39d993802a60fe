/** Downloads the file instead of opening a share sheet, and keeps no copy. */
export function createBrowserExportFiles() {
  return {
    async shareJson(fileName, text) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },

    async deleteFiles() {},
  };
}
