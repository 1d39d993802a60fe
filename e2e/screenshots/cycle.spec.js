import { test } from '../appFixture';

test('cycle calendar', async ({ app }) => {
  await app.loadScenario('pro');
  await app.openTab('Cycle');
  await app.captureScreen('cycle-calendar', 'January 2027');
  await app.pressButton('Start period');
  await app.captureScreen('cycle-short-confirmation', 'Is this a separate period?');
  await app.pressButton('Cancel');
  await app.pressButton(/^Thursday, 28 January/);
  await app.pressButton('Start period');
  await app.captureScreen('cycle-error', 'can’t start in the future');
  await app.pressButton(/^Saturday, 2 January/);
  await app.captureScreen('cycle-period-day', 'Edit this period');
});

test('cycle late', async ({ app }) => {
  await app.loadScenario('late');
  await app.openTab('Cycle');
  await app.captureScreen('cycle-late', 'Today, day 31');
});

test('cycle long absence', async ({ app }) => {
  await app.loadScenario('longAbsence');
  await app.openTab('Cycle');
  await app.captureScreen('cycle-long-absence', 'Today, day 179');
});

test('cycle empty', async ({ app }) => {
  await app.loadScenario('noCycle');
  await app.openTab('Cycle');
  await app.scrollToText('Your cycles');
  await app.captureScreen('cycle-empty', 'No periods logged yet');
});

test('cycle list and editor', async ({ app }) => {
  await app.loadScenario('missedLogging');
  await app.openTab('Cycle');
  await app.pressButton('Start period');
  await app.captureScreen('cycle-close-previous', 'End your previous period?');
  await app.pressButton('Cancel');
  await app.scrollToText('Your cycles');
  await app.captureScreen('cycle-list', 'Left out of your average');
  await app.pressButton(/Left out of your average/);
  await app.captureScreen('cycle-editor', 'Edit period');
  await app.pressButton('Delete period');
  await app.captureScreen('cycle-delete', 'Delete this period?');
});
