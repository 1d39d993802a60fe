import { buildProState } from './builders';
import { buildMeals } from './mealBuilders';
import { fillField, openTab, renderApp } from './renderApp';

/** Opens Eat for a Pro user. `meals` are the overrides of `buildMeals`. Returns the services. */
export async function openEatTab({ meals = [], now, ...stateOverrides } = {}) {
  const state = buildProState({ meals: buildMeals(meals), ...stateOverrides });
  const services = await renderApp({ state, now });
  await openTab('Eat');
  return services;
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(label, text);
  }
}

export async function readStoredMeals({ keyValueStorage }, month = '2027-01') {
  const [[, text]] = await keyValueStorage.getItems([`phasewell:meals:${month}`]);
  return JSON.parse(text ?? '[]');
}
