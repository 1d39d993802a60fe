import { test } from '../appFixture';

const STATES = [
  { name: 'pro', scenario: 'pro', expectedText: 'Day 11' },
  { name: 'free', scenario: 'free', expectedText: 'Day 11' },
  { name: 'lapsed', scenario: 'lapsed', expectedText: 'Pro has ended' },
  { name: 'late', scenario: 'late', expectedText: 'Day 31' },
  { name: 'on-period', scenario: 'onPeriod', expectedText: 'End period today' },
  { name: 'never-ended', scenario: 'missedLogging', expectedText: 'When did your period end?' },
  { name: 'long-absence', scenario: 'longAbsence', expectedText: 'Day 179' },
  { name: 'no-cycle', scenario: 'noCycle', expectedText: 'Log period start' },
];

for (const { name, scenario, expectedText } of STATES) {
  test(`today ${name}`, async ({ app }) => {
    await app.loadScenario(scenario);
    await app.captureScreen(`today-${name}`, expectedText);
  });
}

test('today on day 7 of an open period', async ({ app }) => {
  await app.loadScenario('noCycle');
  await app.pressButton('Log period start');
  await app.pickDate('2027-01-03');
  await app.captureScreen('today-long-period', 'Has your period ended?');
});
