/** `options` are those of `loadScenario`. */
export async function openScenarioTab(app, tabName, scenarioName, options) {
  await app.loadScenario(scenarioName, options);
  await app.openTab(tabName);
}

export async function acceptDisclaimer(app) {
  await app.pressControl('checkbox', 'I understand and accept');
  await app.pressButton('Get started');
}

export async function openAccountRow(app, title) {
  await app.pressButton('Account');
  await app.getText(title).click();
}
