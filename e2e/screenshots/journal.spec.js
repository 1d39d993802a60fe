import { test } from '../appFixture';
import { openScenarioTab } from '../steps/navigation';

async function captureSection(app, name, heading) {
  await app.scrollToText(heading);
  await app.captureScreen(name, heading);
}

test('journal first entry', async ({ app }) => {
  await openScenarioTab(app, 'Journal', 'proEmpty');
  await app.captureScreen('journal-empty', 'No entries yet');
  await app.pressButton('Write today’s entry');
  await app.pressButton('Save');
  await app.captureScreen('journal-editor-error', 'Choose a mood');
  await app.pressControl('radio', 'Good');
  await app.pressButton('Energetic');
  await app.pressButton('Add tag');
  await app.fillField('Tag name', 'Outdoors');
  await app.captureScreen('journal-new-tag', 'Your own tag');
  await app.pressButton('Add');
  await app.fillField('Your answer', 'Dumplings, folded properly.');
  await app.captureScreen('journal-editor', 'Anything else?');
  await app.pressButton('Save');
  await app.captureScreen('journal-one-entry', 'Mood by phase');
  await app.pressButton('All patterns');
  await app.captureScreen('patterns-sparse', 'Too early to say');
  await captureSection(app, 'patterns-sparse-days', 'Mood by cycle day');
  await captureSection(app, 'patterns-sparse-training', /^Training$/);
});

test('journal six months', async ({ app }) => {
  await openScenarioTab(app, 'Journal', 'pro');
  await app.captureScreen('journal-six-months', 'Mood by phase');
  await captureSection(app, 'journal-list', 'January 2027');
  await app.pressButton('Search journal');
  await app.fillField('Search words and tags', 'sleep');
  await app.captureScreen('journal-search', 'December 2026');
  await app.fillField('Search words and tags', 'zeppelin');
  await app.captureScreen('journal-search-empty', 'No matching entries');
});

test('patterns six months', async ({ app }) => {
  await openScenarioTab(app, 'Journal', 'pro');
  await app.pressButton('All patterns');
  await app.captureScreen('patterns', 'What repeats for you');
  await captureSection(app, 'patterns-days', 'Mood by cycle day');
  await captureSection(app, 'patterns-tags', 'Most frequent tags');
  await captureSection(app, 'patterns-training', /^Training$/);
  await captureSection(app, 'patterns-rule', 'What counts as a pattern');
});

test('journal free', async ({ app }) => {
  await openScenarioTab(app, 'Journal', 'free');
  await app.captureScreen('journal-free', 'See Pro plans');
});

test('journal lapsed', async ({ app }) => {
  await openScenarioTab(app, 'Journal', 'lapsed');
  await app.captureScreen('journal-lapsed', 'Mood by phase');
  await app.pressButton(/^\w+, \d January\./);
  await app.captureScreen('journal-editor-lapsed', 'Anything else?');
});

test('journal late', async ({ app }) => {
  await openScenarioTab(app, 'Journal', 'late');
  await app.captureScreen('journal-late', 'Mood by phase');
});

test('journal without a cycle', async ({ app }) => {
  await openScenarioTab(app, 'Journal', 'noCycle');
  await app.pressButton('See patterns');
  await app.captureScreen('patterns-no-cycle', 'Patterns start with a period');
});

test('guidance', async ({ app }) => {
  await app.loadScenario('pro');
  await app.pressControl('radio', 'Good');
  await captureSection(app, 'journal-today', 'Journal prompt');
  await app.openTab('Cycle');
  await captureSection(app, 'guidance', /^Guidance$/);
  await app.pressButton(/^Wellness/i);
  await app.captureScreen('guidance-card', 'Try today:');
});
