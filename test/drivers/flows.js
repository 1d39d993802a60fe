import { buildMeals } from '../builders/meals';
import { buildProState } from '../builders/state';
import { renderApp } from './app';
import { openTab, pressButton, pressButtons, pressControl } from './controls';

/** Launches the app with the `options` of `renderApp` and opens a tab. Returns the services. */
export async function renderTab(name, options) {
  const services = await renderApp(options);
  await openTab(name);
  return services;
}

/** Like `renderTab`, for Account. */
export async function renderAccount(options) {
  const services = await renderApp(options);
  await pressButton('Account');
  return services;
}

export async function renderProfile(options) {
  const services = await renderAccount(options);
  await pressButton(/^Profile/);
  return services;
}

/** Opens Eat for a Pro user. `meals` are the arguments of `buildMeals`. */
export function renderEatTab({ meals = [], now, ...overrides } = {}) {
  const state = buildProState({ meals: buildMeals(...meals), ...overrides });
  return renderTab('Eat', { state, now });
}

export async function acceptDisclaimer() {
  await pressControl('checkbox', 'I understand and accept');
  await pressButton('Get started');
}

/** Picks the last start by its calendar label, and accepts both default lengths. */
export function answerCycleQuestions(lastStartLabel) {
  return pressButtons(lastStartLabel, 'Continue', 'Continue', 'Finish');
}

export async function addExercise(name) {
  await pressButton('Add exercise');
  await pressControl('checkbox', name);
  await pressButton('Add 1 exercise');
}
