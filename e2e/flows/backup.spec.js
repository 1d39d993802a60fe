import { expect } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createAppDriver, test } from '../appFixture';
import {
  openBackupScreen,
  readRecoveryCode,
  submitRecoveryCode,
  takePhoto,
  turnOnBackup,
} from '../steps/gallery';

// The start-of-image marker and the JFIF header.
const JPEG_HEADER = Buffer.from('ffd8ffe000104a464946', 'hex');

function readServerFiles() {
  const directory = path.join(process.env.E2E_DATA_DIRECTORY, 'photos');
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name)));
}

async function readPhoneFiles(page) {
  const files = await page.evaluate(() => {
    const { listFiles, readBytes } = globalThis.devController.services.photoFiles;
    return Promise.all(
      listFiles()
        .sort()
        .map(async (localPath) => [...(await readBytes(localPath))]),
    );
  });
  return files.map((bytes) => Buffer.from(bytes));
}

function detectJpegs(files) {
  return files.map((file) => file.includes(JPEG_HEADER));
}

test('photos are backed up encrypted, restored byte for byte and deleted', async ({
  app,
  page,
  browser,
}) => {
  await app.loadScenario('proEmpty');
  await app.pressButton('Gallery');
  await takePhoto(app);
  await app.pressButtons('Add photo', /^Photo library/, 'Save');
  await app.getText('Compare').waitFor();
  await app.pressButton('Back');
  await app.setMode('network', 'offline');
  await openBackupScreen(app);
  await turnOnBackup(app);
  await expect(app.getText('2 pending')).toBeVisible();
  const code = await readRecoveryCode(app);

  await page.reload();
  await openBackupScreen(app);
  await app.setMode('network', 'online');
  await expect(app.getText('2 backed up')).toBeVisible();
  const originalFiles = await readPhoneFiles(page);
  expect(detectJpegs(originalFiles)).toEqual([true, true]);
  expect(detectJpegs(readServerFiles())).toEqual([false, false]);

  const newPage = await (await browser.newContext()).newPage();
  const newApp = await createAppDriver(newPage);
  await newApp.loadScenario('proEmpty');
  await openBackupScreen(newApp);
  await turnOnBackup(newApp);
  await newApp.pressButton(/^Restore photos/);
  await submitRecoveryCode(newApp, code.toLowerCase());
  await expect(newApp.getText('has backed them up under its own code')).toBeVisible();
  expect(await readPhoneFiles(newPage)).toEqual(originalFiles);
  expect(readServerFiles()).toHaveLength(4);

  await newApp.pressButton('Delete old backup');
  await newApp.pressButton('Delete');
  await expect(newApp.getText('The old backup was deleted.')).toBeVisible();
  expect(readServerFiles()).toHaveLength(2);

  await newApp.pressButtons('Back', /^Gallery/, /^9 Jan 2027/, 'Delete photo', 'Delete');
  await expect(() => expect(readServerFiles()).toHaveLength(1)).toPass();
  expect(await readPhoneFiles(newPage)).toHaveLength(1);
  await newPage.context().close();
});
