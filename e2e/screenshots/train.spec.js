import { expect } from '@playwright/test';
import { test } from '../appFixture';
import { openScenarioTab } from '../steps/navigation';

test('train overview', async ({ app }) => {
  await openScenarioTab(app, 'Train', 'pro');
  await app.captureScreen('train-overview', 'Weekly volume');
  await app.scrollToText('Sessions per week');
  await app.captureScreen('train-history', 'January 2027');
  await app.pressButton(/Upper body.*Tue 5 Jan/);
  await app.captureScreen('train-detail', 'Repeat workout');
  await app.pressButton('Workout options');
  await app.pressButton('Save as routine');
  await app.captureScreen('train-routine-editor', 'Routine name');
  await app.pressButton('Save');
  await app.captureScreen('train-routine-error', 'You already have a routine');
  await app.pressButton('Close');
  await app.pressButton('Workout options');
  await app.pressButton('Edit workout');
  await app.captureScreen('train-editor', 'Edit workout');
});

test('train free', async ({ app }) => {
  await openScenarioTab(app, 'Train', 'free');
  await app.captureScreen('train-free', 'See Pro plans');
});

test('train lapsed', async ({ app }) => {
  await openScenarioTab(app, 'Train', 'lapsed');
  await app.captureScreen('train-lapsed', 'Weekly volume');
});

test('train first workout', async ({ app }) => {
  await openScenarioTab(app, 'Train', 'proEmpty');
  await app.captureScreen('train-empty', 'No workouts yet');
  await app.pressButton('Create routine');
  await app.captureScreen('train-routine-empty', 'New routine');
  await app.pressButton('Close');
  await app.pressButton('New workout');
  await app.captureScreen('train-session-empty', 'What are you training?');
  await app.pressButton('Add exercise');
  await app.fillField('Search exercises', 'sqaut');
  await app.pressControl('checkbox', 'Back squat');
  await app.captureScreen('train-picker', 'Add 1 exercise');
  await app.fillField('Search exercises', 'Sled push on the long turf track by the windows');
  await app.captureScreen('train-picker-empty', 'No exercises found');
  await app.pressButton('Create exercise');
  await app.captureScreen('train-exercise-editor', 'New exercise');
  await app.pressButton('Save');
  await app.pressButton('Add 2 exercises');
  await app.fillField('Back squat set 1 weight in kg', '1200');
  await app.pressControl('checkbox', 'Log Back squat set 1');
  await app.captureScreen('train-session-error', 'Enter a number from 0 to 1000.');
});

test('train session', async ({ app }) => {
  await openScenarioTab(app, 'Train', 'pro', { modes: { notifications: 'denied' } });
  await app.pressButton('Start routine Lower body');
  await app.fillField('Back squat set 1 weight in kg', '52.5');
  await app.pressControl('checkbox', 'Log Back squat set 1');
  await app.pressControl('checkbox', 'Log Back squat set 2');
  await app.captureScreen('train-active', 'Romanian deadlift');
  await app.pressButton('How to do Back squat');
  await app.captureScreen('train-how-to', 'Common mistake');
  await app.pressButton('Close');
  await app.pressButton('Options for Back squat');
  await app.captureScreen('train-exercise-menu', 'Remove exercise');
  await app.pressButton('Rest time');
  await app.captureScreen('train-rest-time', 'Notifications are off');
  await app.pressButton('Done');
  await app.pressButton('Minimise');
  await app.captureScreen('train-resume', 'In progress');
  await app.pressButton(/^Resume/);
  await app.fillField('Back squat set 3 reps', '6');
  await app.pressButton('Finish');
  await app.captureScreen('train-unlogged', '1 set isn’t logged');
  await app.pressButton('Log it');
  await app.captureScreen('train-summary', '2 new records');
});

test('train session after expiry', async ({ app, page }) => {
  await openScenarioTab(app, 'Train', 'pro');
  await app.pressButton('Start routine Upper body');
  await app.pressControl('checkbox', 'Log Bench press set 1');
  await page.evaluate(() => {
    globalThis.devController.services.billing.setSubscription(null);
    return globalThis.devController.relaunchApp();
  });
  await app.pressButton(/^Resume/);
  await app.captureScreen('train-active-lapsed', 'Weight is assistance');
});

test('train swipe to delete', async ({ app, page }) => {
  await openScenarioTab(app, 'Train', 'pro');
  await app.pressButton('Start routine Lower body');
  const checkbox = page.getByRole('checkbox', { name: 'Log Back squat set 4' });
  const { x, y } = await checkbox.boundingBox();
  await page.mouse.move(x - 3, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 160, y + 20, { steps: 10 });
  await page.mouse.up();
  await expect(checkbox).toBeHidden();
  await app.captureScreen('train-set-deleted', 'Set 4 deleted');
});

test('train ten years', async ({ app }) => {
  await openScenarioTab(app, 'Train', 'proTenYears');
  await app.pressControl('radio', '1 year');
  await app.captureScreen('train-year', 'Weekly volume');
  await app.pressButton('Records');
  await app.captureScreen('train-records', 'Your exercises');
  await app.pressButton(/^Back squat/);
  await app.captureScreen('train-progress', 'Heaviest set');
  await app.pressControl('radio', 'All time');
  await app.captureScreen('train-progress-all-time', 'Heaviest set');
  await app.pressButton('Back');
  await app.pressButton(/^Assisted pull-up/);
  await app.scrollToText(/^Least assistance ·/);
  await app.captureScreen('train-progress-history', 'January 2027');
});
