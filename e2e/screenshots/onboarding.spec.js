import { test } from '../appFixture';

test('onboarding', async ({ app }) => {
  await app.loadScenario('fresh');
  await app.pressButton('Get started');
  await app.captureScreen('onboarding-not-accepted', 'Please accept');
  await app.pressControl('checkbox', 'I understand and accept');
  await app.captureScreen('onboarding-welcome', 'Phasewell');
  await app.pressButton('Get started');
  await app.pressButton('Previous month');
  await app.pressButton('Wednesday, 30 December');
  await app.captureScreen('onboarding-last-period', 'Step 1 of 3');
  await app.pressButton('Continue');
  await app.captureScreen('onboarding-cycle-length', 'Step 2 of 3');
  await app.pressButton('Continue');
  await app.captureScreen('onboarding-period-length', 'Step 3 of 3');
});
