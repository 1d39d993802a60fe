import path from 'node:path';

export function getFixturePath(fileName) {
  return path.resolve('src/domain/import/fixtures', fileName);
}

/** `file` is a path, or a Playwright file payload. */
export async function chooseFile({ app, page }, file, buttonName = 'Choose a file') {
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (await fileChooser).setFiles(file);
}

/** Resolves to the path of the file that the open Export screen downloads. */
export async function downloadExport({ app, page }, testInfo) {
  const downloadEvent = page.waitForEvent('download');
  await app.pressButton('Save or share file');
  const download = await downloadEvent;
  const filePath = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}
