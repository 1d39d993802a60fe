import { test } from '../appFixture';

async function openPaywall(app, billingMode) {
  await app.loadScenario('free', { modes: { billing: billingMode } });
  await app.pressButton(/^Today’s meals/);
}

const LOAD_STATES = [
  { name: 'plans', mode: 'success', expectedText: '$39.99 a year' },
  { name: 'loading', mode: 'slow', expectedText: 'Phasewell Pro' },
  { name: 'offline', mode: 'offline', expectedText: 'You’re offline' },
  { name: 'unavailable', mode: 'unavailable', expectedText: 'The store isn’t available' },
];

for (const { name, mode, expectedText } of LOAD_STATES) {
  test(`paywall ${name}`, async ({ app }) => {
    await openPaywall(app, mode);
    await app.captureScreen(`paywall-${name}`, expectedText);
  });
}

test('paywall requests', async ({ app }) => {
  await openPaywall(app, 'failed');
  await app.pressButton('Subscribe yearly');
  await app.captureScreen('paywall-failed', 'The store couldn’t complete that');
  await app.setMode('billing', 'cancelled');
  await app.pressButton('Subscribe yearly');
  await app.captureScreen('paywall-cancelled', 'You haven’t been charged');
  await app.pressButton('Restore');
  await app.captureScreen('paywall-nothing-to-restore', 'no active subscription');
  await app.setMode('billing', 'slow');
  await app.pressButton('Subscribe yearly');
  await app.captureScreen('paywall-purchasing', 'Subscribe yearly');
});

test('subscription status', async ({ app }) => {
  await app.loadScenario('proEmpty');
  await app.pressButton('Account');
  await app.pressButton(/^Subscription/);
  await app.captureScreen('paywall-renewing', 'Renews on');
  await app.pressButton('Manage subscription');
  await app.captureScreen('paywall-ending', 'Ends on');
});

test('subscription lapsed', async ({ app }) => {
  await app.loadScenario('lapsed');
  await app.pressButton('Account');
  await app.pressButton(/^Subscription/);
  await app.captureScreen('paywall-lapsed', 'Your records are all still here');
});
