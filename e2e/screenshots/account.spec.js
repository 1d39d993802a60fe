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
