function createPickedDocument(file) {
  return { name: file.name, size: file.size, readText: () => file.text(), async deleteCopy() {} };
}

/** Opens the browser's file chooser, which makes no copy. */
export function createBrowserDocumentPicker() {
  function pickDocument() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('change', () => resolve(createPickedDocument(input.files[0])));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    });
  }

  return { pickDocument };
}
