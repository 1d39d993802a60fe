import { test } from '../appFixture';
import {
  openBackupScreen,
  readRecoveryCode,
  submitRecoveryCode,
  takePhoto,
  turnOnBackup,
} from '../steps/gallery';

const PHOTO_URL_PATTERN = /\/photos\/[0-9a-f-]{36}$/;

for (const [name, scenario, expectedText] of [
  ['empty', 'proEmpty', 'No photos yet'],
  ['free', 'free', 'Private progress photos'],
  ['lapsed', 'lapsed', 'Pro has ended'],
]) {
  test(`gallery ${name}`, async ({ app }) => {
    await app.loadScenario(scenario);
    await app.pressButton('Gallery');
    await app.captureScreen(`gallery-${name}`, expectedText);
  });
}

test('gallery adding', async ({ app }) => {
  await app.loadScenario('pro', { modes: { camera: 'denied' } });
  await app.pressButton('Gallery');
  await app.pressButton('Add photo');
  await app.captureScreen('gallery-add', 'Photo library');
  await app.pressButton(/^Camera/);
  await app.captureScreen('gallery-denied', 'Camera access is off');
  await app.pressButton('Close');
  await app.setMode('camera', 'granted');
  await app.pressButton('Add photo');
  await app.pressButton(/^Camera/);
  await app.pressButton('Pose guide');
  await app.captureScreen('gallery-camera', 'Pose guide');
  await app.pressButton(/^Self-timer/);
  await app.pressButton(/^Self-timer/);
  await app.pressButton('Take photo');
  await app.captureScreen('gallery-countdown', '10 s');
  await app.captureScreen('gallery-review', 'Use this photo?');
  await app.pressButton('Use');
  await app.captureScreen('gallery-editor', 'New photo');
});

test('gallery detail and comparison', async ({ app }) => {
  await app.loadScenario('pro');
  await app.pressButton('Gallery');
  await app.pressButton(/^9 Jan 2027/);
  await app.captureScreen('gallery-detail', 'Not backed up');
  await app.pressButton('Enlarge photo');
  await app.captureScreen('gallery-zoom', 'double-tap to zoom');
  await app.pressButton('Close');
  await app.pressButton('Compare');
  await app.captureScreen('gallery-compare', 'apart');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton('Front album');
  await app.pressButton('Late');
  await app.captureScreen('gallery-no-match', 'No photos match');
});

test('gallery long content', async ({ app }) => {
  await app.loadScenario('proTenYears');
  await app.pressButtons('Gallery', /^9 Jan 2027/, 'Edit', 'New album');
  await app.fillField('Album name', 'Shoulders and upper back, утро, 鏡の前で撮影');
  await app.fillField('Note', 'Same spot by the window, before breakfast. '.repeat(11));
  await app.pressButton('Save');
  await app.scrollToText('Shoulders and upper back');
  await app.captureScreen('gallery-detail-long', 'Not backed up');
  await app.pressButton('Compare');
  await app.captureScreen('gallery-compare-long', 'apart');
});

test('gallery backup and badges', async ({ app, page }) => {
  await app.loadScenario('pro');
  await openBackupScreen(app);
  await app.captureScreen('gallery-backup-off', 'What backup sends');
  await turnOnBackup(app);
  await readRecoveryCode(app);
  await app.captureScreen('gallery-backup', /^27 backed up$/);
  await app.pressControl('switch', /^Photo backup/);
  await app.captureScreen('gallery-backup-turn-off', 'Turn off photo backup?');
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await app.captureScreen('gallery-account-rows', 'Recovery code, restore photos');
  await app.pressButton(/^Gallery/);
  await page.route(PHOTO_URL_PATTERN, (route) => route.fulfill({ status: 403 }));
  await takePhoto(app);
  await app.getText('Retry all').waitFor();
  await app.setMode('network', 'offline');
  await takePhoto(app);
  await app.getText('Photo added').waitFor({ state: 'hidden' });
  await app.captureScreen('gallery-grid', 'Pending');
  await app.pressButton(/Failed$/);
  await app.scrollToText('Backup failed');
  await app.captureScreen('gallery-detail-failed', 'Backup failed');
});

test('gallery restore', async ({ app, page }) => {
  await app.loadScenario('pro');
  await openBackupScreen(app);
  await turnOnBackup(app);
  const code = await readRecoveryCode(app);
  await app.getText(/^27 backed up$/).waitFor();

  await app.loadScenario('free');
  await openBackupScreen(app);
  await app.captureScreen('gallery-backup-free', 'Backup is part of Pro');
  await app.pressButton(/^Restore photos/);
  await submitRecoveryCode(app, '0123 4567 89AB CDEF 0123 4567 89AB CDEF');
  await app.captureScreen('gallery-restore-wrong-code', 'No backup matches');
  await page.route(PHOTO_URL_PATTERN, (route) => route.fulfill({ status: 503 }), { times: 9 });
  await submitRecoveryCode(app, code);
  await app.captureScreen('gallery-restore-paused', 'Restore paused');
  await app.pressButton('Try again');
  await app.captureScreen('gallery-restore-finished', 'Your photos are back');
});

test('gallery records without files', async ({ app, page }) => {
  await app.loadScenario('proTenYears');
  await page.evaluate(async () => {
    const { services, relaunchApp } = globalThis.devController;
    const [[key, text]] = await services.keyValueStorage.getItems(['phasewell:photos:2027-01']);
    const photos = JSON.parse(text).map((photo) => ({ ...photo, localPath: null }));
    await services.keyValueStorage.setItem(key, JSON.stringify(photos));
    await relaunchApp();
  });
  await app.pressButton('Gallery');
  await app.captureScreen('gallery-placeholders', 'January 2027');
  await app.pressButton(/Not on this phone$/);
  await app.captureScreen('gallery-detail-placeholder', 'Restore photos');
});
