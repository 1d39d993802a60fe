import { test } from '../appFixture';
import { chooseFile, downloadExport, getFixturePath } from '../steps/dataTransfer';
import { openBackupScreen, readRecoveryCode, turnOnBackup } from '../steps/gallery';
import { openAccountRow } from '../steps/navigation';

/** Holds the next call of a service's method, and resolves to a function that releases it. */
async function deferNextCall(page, serviceName, methodName) {
  const handle = await page.evaluateHandle(
    (names) => {
      const service = globalThis.devController.services[names.serviceName];
      const method = service[names.methodName];
      const { promise, resolve } = Promise.withResolvers();
      service[names.methodName] = (...args) => promise.then(() => method(...args));
      return resolve;
    },
    { serviceName, methodName },
  );
  return () => handle.evaluate((resolve) => resolve());
}

test('export, delete and import', async ({ app, page }, testInfo) => {
  await app.loadScenario('pro');
  await openAccountRow(app, 'Export data');
  await app.captureScreen('export', 'In the file');
  const filePath = await downloadExport({ app, page }, testInfo);
  await app.pressButton('Back');
  await app.scrollToText('Your data');
  await app.captureScreen('account-your-data', 'Delete all data');
  await app.pressButton('Delete all data');
  await app.captureScreen('delete-all-data', 'Delete all your data?');
  await app.pressButton('Delete everything');
  await app.captureScreen('delete-all-data-export', 'Keep a copy first?');
  await app.pressButton('Delete now');
  await app.captureScreen('delete-all-data-done', 'All your data has been deleted');
  await app.pressButton('Import my data');
  await app.captureScreen('import', 'Bring your history');
  await chooseFile({ app, page }, filePath);
  await app.captureScreen('import-preview', 'From Phasewell');
  await app.setMode('keyValueStorage', 'diskFull');
  await app.pressButton('Import');
  await app.captureScreen('import-disk-full', 'Your import isn’t saved yet');
  await app.setMode('keyValueStorage', 'working');
  await app.pressButton('Import');
  await app.captureScreen('import-done', 'Import complete');
  await app.pressButton('Continue');
  await app.captureScreen('import-welcome', 'Your history is imported');
});

test('import from another app', async ({ app, page }) => {
  await app.loadScenario('free');
  await openAccountRow(app, 'Import data');
  await chooseFile({ app, page }, 'package.json');
  await app.captureScreen('import-refused', 'This doesn’t look like an export');
  await chooseFile({ app, page }, getFixturePath('strong-header-unit.csv'));
  await app.captureScreen('import-needs-pro', 'Importing workouts needs Pro');
  await app.loadScenario('proEmpty');
  await openAccountRow(app, 'Import data');
  await chooseFile({ app, page }, getFixturePath('strong-unstated-unit.csv'));
  await app.pressButton('Import');
  await app.captureScreen('import-unit', 'Choose kg or lb');
  await app.pressControl('radio', 'lb');
  await deferNextCall(page, 'crypto', 'computeSha256');
  await app.pressButton('Import');
  await app.captureScreen('import-progress', 'Reading the file');
});

test('deletion while the server does not answer', async ({ app, page }) => {
  await app.loadScenario('proEmpty');
  await page.route('**/photos', () => {});
  await openBackupScreen(app);
  await turnOnBackup(app);
  await readRecoveryCode(app);
  await app.pressButton('Back');
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  const releaseCall = await deferNextCall(page, 'exportFiles', 'deleteFiles');
  await app.pressButton('Delete now');
  await app.captureScreen('delete-all-data-running', 'Deleting your data');
  await releaseCall();
  await app.captureScreen('delete-all-data-pending', 'Your photo backup isn’t deleted yet');
});
