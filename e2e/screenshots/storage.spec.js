import { test } from '../appFixture';

test('corrupt month', async ({ app }) => {
  await app.loadScenario('corruptMonth');
  await app.captureScreen('storage-corrupt', 'November 2026');
});

test('newer version', async ({ app }) => {
  await app.loadScenario('newerVersion');
  await app.captureScreen('storage-newer-version', 'Please update Phasewell');
});

test('read failure', async ({ app }) => {
  await app.loadScenario('free', { modes: { keyValueStorage: 'readFailure' } });
  await app.captureScreen('storage-unreadable', 'We couldn’t open your records');
});

test('crash', async ({ app, page }) => {
  await app.loadScenario('free');
  await page.evaluate(() => {
    globalThis.devController.services.notifications.subscribeToTaps = null;
    return globalThis.devController.relaunchApp();
  });
  await app.captureScreen('storage-crash', 'Something went wrong');
});

test('write failure', async ({ app }) => {
  await app.loadScenario('onPeriod', { modes: { keyValueStorage: 'diskFull' } });
  await app.pressButton('End period today');
  await app.captureScreen('storage-write-failure', 'aren’t saved yet');
});
