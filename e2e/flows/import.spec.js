import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { test } from '../appFixture';
import { chooseFile, downloadExport, getFixturePath } from '../steps/dataTransfer';
import { acceptDisclaimer, openAccountRow } from '../steps/navigation';

function readRecords(filePath) {
  const { cycles, exercises, routines, workouts, meals, journalEntries } = JSON.parse(
    readFileSync(filePath, 'utf8'),
  );
  return { cycles, exercises, routines, workouts, meals, journalEntries };
}

test('an export restores every record after Delete all data', async ({ app, page }, testInfo) => {
  await app.loadScenario('lapsed');
  await openAccountRow(app, 'Export data');
  const filePath = await downloadExport({ app, page }, testInfo);
  const expectedRecords = readRecords(filePath);
  await app.pressButton('Back');
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await app.pressButton('Delete now');

  await app.pressButton('Import my data');
  await chooseFile({ app, page }, filePath);
  await app.pressButton('Import');
  await app.pressButton('Continue');
  await page.reload();
  await acceptDisclaimer(app);
  await app.pressButton('Not now');
  await openAccountRow(app, 'Export data');

  expect(readRecords(await downloadExport({ app, page }, testInfo))).toEqual(expectedRecords);
});

test('a second import of a Hevy file adds nothing', async ({ app, page }) => {
  await app.loadScenario('proEmpty');
  await openAccountRow(app, 'Import data');
  await chooseFile({ app, page }, getFixturePath('hevy-kg.csv'));
  await app.pressButton('Import');
  await app.pressButton('Done');
  await app.getText('Import data').click();
  await chooseFile({ app, page }, getFixturePath('hevy-kg.csv'));

  await expect(app.getText('Nothing new to import')).toBeVisible();
});
