export function createFakeExportFiles() {
  let sharedFile = null;
  return {
    async shareJson(fileName, text) {
      sharedFile = { fileName, text };
    },
    async deleteFiles() {
      sharedFile = null;
    },
    getSharedFile: () => sharedFile,
  };
}
