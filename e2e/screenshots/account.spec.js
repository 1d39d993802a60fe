import { test } from '../appFixture';

test('account menu and profile', async ({ app }) => {
  await app.loadScenario('pro');
  await app.pressButton('Account');
  await app.captureScreen('account-menu', 'Restore purchases');
  await app.pressButton(/^Profile/);
  await app.captureScreen('account-profile', 'Daily targets');
  await app.fillField('Protein', '1e3');
  await app.pressButton('Save');
  await app.captureScreen('account-profile-error', 'Enter a whole number');
});

test('reminders', async ({ app }) => {
  await app.loadScenario('proEmpty');
  await app.pressButton('Account');
  await app.pressButton(/^Reminders/);
  await app.pressControl('switch', /^Period due/);
  await app.pressControl('switch', /^Journal/);
  await app.captureScreen('account-reminders', /^Next:/);
});

test('reminders of a free user with notifications denied', async ({ app }) => {
  await app.loadScenario('free', { modes: { notifications: 'denied' } });
  await app.pressButton('Account');
  await app.pressButton(/^Reminders/);
  await app.captureScreen('account-reminders-denied', 'Notifications are off');
});

test('privacy and credits', async ({ app }) => {
  await app.loadScenario('free');
  await app.pressButton('Account');
  await app.scrollToText('General wellness support only');
  await app.captureScreen('account-menu-end', 'About and credits');
  await app.pressButton(/^Privacy/);
  await app.captureScreen('account-privacy', 'Your records are yours');
  await app.scrollToText('What Phasewell may ask for');
  await app.captureScreen('account-privacy-end', 'Face or fingerprint');
  await app.pressButton('Back');
  await app.pressButton(/^About and credits/);
  await app.captureScreen('account-about', 'USDA FoodData Central');
});

test('app lock', async ({ app, page }) => {
  await app.loadScenario('free', { modes: { deviceAuthentication: 'noPasscode' } });
  await app.pressButton('Account');
  await app.pressControl('switch', /^App lock/);
  await app.captureScreen('account-lock-no-passcode', 'Set a passcode');
  await app.setMode('deviceAuthentication', 'succeeded');
  await app.pressControl('switch', /^App lock/);
  await app.captureScreen('account-lock-on', 'Locks after a minute away');
  await app.setMode('deviceAuthentication', 'failed');
  await page.evaluate(() => globalThis.devController.relaunchApp());
  await app.captureScreen('account-locked', 'Phasewell is locked');
});
