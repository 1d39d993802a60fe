import { test } from '../appFixture';
import { openScenarioTab } from '../steps/navigation';

test('eat day and ideas', async ({ app }) => {
  await app.loadScenario('pro', { now: '2027-01-09T21:00' });
  await app.scrollToText('Today’s meals');
  await app.captureScreen('eat-today-card', 'Today’s meals');
  await app.openTab('Eat');
  await app.captureScreen('eat-full-day', 'Add meal');
  await app.pressButton('Add meal');
  await app.fillField('Name', 'Birthday cake at Amara’s, with ice cream and a hot chocolate');
  await app.fillField('Carbs', '120');
  await app.fillField('Fat', '48');
  await app.pressButton('Save');
  await app.captureScreen('eat-past-target', 'above');
  await app.scrollToText('Inspiration');
  await app.captureScreen('eat-ideas', 'Apple bircher oats');
  await app.pressButton(/^Apple bircher oats/);
  await app.captureScreen('eat-idea-detail', 'Ingredients');
});

test('eat form and food search', async ({ app }) => {
  await openScenarioTab(app, 'Eat', 'pro');
  await app.pressButton('Add meal');
  await app.captureScreen('eat-form', 'Recent and frequent');
  await app.fillField('Search foods', 'xylophone');
  await app.captureScreen('eat-search-empty', 'No foods found');
  await app.fillField('Search foods', 'egg');
  await app.captureScreen('eat-search', 'Egg white');
  await app.pressButton(/^Egg:/);
  await app.fillField('Weight', '100');
  await app.captureScreen('eat-food-amount', 'Add to meal');
  await app.pressButton('Add to meal');
  await app.fillField('Search foods', '150g chicken');
  await app.captureScreen('eat-search-amount', 'Chicken breast, cooked');
  await app.fillField('Search foods', '2 slices of sourdough');
  await app.pressButton('Add Bread, sourdough');
  await app.captureScreen('eat-form-foods', 'Bread, sourdough');
});

test('eat empty and form errors', async ({ app }) => {
  await openScenarioTab(app, 'Eat', 'noCycle');
  await app.captureScreen('eat-empty', 'No meals logged');
  await app.scrollToText('Inspiration');
  await app.captureScreen('eat-ideas-no-cycle', 'Ideas from every phase');
  await app.pressButton('Add meal');
  await app.fillField('Protein', '501');
  await app.fillField('Carbs', '120.5');
  await app.pressButton('Enter my own');
  await app.pressButton('Save');
  await app.captureScreen('eat-form-errors', 'Give this meal a name.');
});

test('eat free', async ({ app }) => {
  await openScenarioTab(app, 'Eat', 'free');
  await app.captureScreen('eat-free', 'See Pro plans');
});

test('eat lapsed', async ({ app }) => {
  await openScenarioTab(app, 'Eat', 'lapsed');
  await app.captureScreen('eat-lapsed', 'Add meal');
  await app.pressButton(/, Lunch, 12:/);
  await app.captureScreen('eat-lapsed-meal', 'Delete meal');
});
