import { expect } from '@playwright/test';
import { test } from '../appFixture';
import { acceptDisclaimer } from '../steps/navigation';

test('onboarding and a purchase survive a reload', async ({ app, page }) => {
  await app.loadScenario('fresh');
  await acceptDisclaimer(app);
  await app.pressButton('Thursday, 7 January');
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  await app.pressButton('Finish');
  await app.pressButton('Subscribe yearly');
  await expect(app.getText('Day 3')).toBeVisible();
  await page.reload();
  await app.pressButton('Account');

  await expect(app.getText('Pro yearly, renews 9 Jan 2028')).toBeVisible();
});

test('a swipe moves the calendar to the next month', async ({ app, page }) => {
  await app.loadScenario('free');
  await app.openTab('Cycle');
  await app.swipeLeft(page.getByRole('button', { name: /^Saturday, 16 January/ }));

  await expect(app.getText('February 2027')).toBeVisible();
});

test('picking a day on a small phone scrolls its buttons into view', async ({ app, page }) => {
  await app.loadScenario('missedLogging');
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openTab('Cycle');
  await app.pressButton(/^Tuesday, 5 January/);

  await expect(app.getText(/^End period$/)).toBeInViewport();
});

test('the dev panel moves the clock', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Dev panel').click();
  await page.getByLabel('Free', { exact: true }).click();
  await page.getByLabel('Dev panel').click();
  await page.getByLabel('+7 days').click();
  await page.getByLabel('Done').click();

  await expect(page.getByLabel('Day 18, Luteal')).toBeVisible();
});
