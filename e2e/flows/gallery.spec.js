import { expect } from '@playwright/test';
import { test } from '../appFixture';

test.beforeEach(async ({ app }) => {
  await app.loadScenario('pro');
  await app.pressButton('Gallery');
  await app.pressButton(/^9 Jan 2027/);
});

test('a swipe steps to an older photo', async ({ app, page }) => {
  await app.swipeLeft(page.getByRole('img', { name: /^9 Jan 2027/ }));

  await expect(page.getByRole('button', { name: 'Newer photo' })).toBeVisible();
});

test('a double tap zooms into an enlarged photo', async ({ app, page }) => {
  await app.pressButton('Enlarge photo');
  await app.getText('double-tap to zoom').waitFor();
  await page.mouse.dblclick(195, 420, { delay: 20 });
  const image = page.getByRole('img', { name: /^9 Jan 2027/ });

  await expect.poll(async () => (await image.boundingBox()).width).toBe(975);
});
