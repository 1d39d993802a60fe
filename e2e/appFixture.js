import { expect, test as baseTest } from '@playwright/test';

const DEFAULT_NOW = '2027-01-09T13:30';
const PHONES = [
  { width: 320, height: 640, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 44, bottom: 24 } },
];
const LAYOUT_DELAY_MS = 150;
const DEV_CONTROLS_STYLE =
  '[aria-label="Dev panel"], .__expo_fast_refresh { display: none !important }';

export async function createAppDriver(page) {
  const devTools = await page.context().newCDPSession(page);

  async function emulatePhone({ width, height, insets }) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
  }

  /** Opens the app on a scenario of dev/scenarios. `options` are those of `loadScenario`. */
  async function loadScenario(name, options) {
    await emulatePhone(PHONES.at(-1));
    await page.goto('/');
    await page.addStyleTag({ content: DEV_CONTROLS_STYLE });
    await page.waitForFunction(() => globalThis.devController?.store.getState().launchId);
    await page.evaluate(
      (args) => globalThis.devController.loadScenario(...args),
      [name, { now: DEFAULT_NOW, ...options }],
    );
  }

  function setMode(serviceName, mode) {
    return page.evaluate((args) => globalThis.devController.setMode(...args), [serviceName, mode]);
  }

  function pressControl(role, name) {
    return page.getByRole(role, { name, exact: true }).first().click();
  }

  async function pressButtons(...names) {
    for (const name of names) {
      await pressControl('button', name);
    }
  }

  /** Drags from the center of `locator` to the left edge of the screen. */
  async function swipeLeft(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(1, y + height / 2, { steps: 10 });
    await page.mouse.up();
  }

  function fillField(name, text) {
    return page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  /** Answers the open date picker. */
  async function pickDate(date) {
    await fillField('YYYY-MM-DD', date);
    await pressControl('button', 'Done');
  }

  function getText(text) {
    return page.getByText(text).filter({ visible: true }).last();
  }

  function scrollToText(text) {
    return getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
  }

  /** Waits for `expectedText`, then saves the screen at both widths in both color schemes. */
  async function captureScreen(name, expectedText) {
    await expect(getText(expectedText)).toBeVisible();
    for (const phone of PHONES) {
      await emulatePhone(phone);
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        // The page receives media and size changes with its next frame.
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({ path: `screenshots/${name}.${phone.width}.${colorScheme}.png` });
      }
    }
  }

  return {
    loadScenario,
    setMode,
    pressControl,
    pressButton: (name) => pressControl('button', name),
    pressButtons,
    openTab: (name) => pressControl('tab', name),
    swipeLeft,
    fillField,
    pickDate,
    getText,
    scrollToText,
    captureScreen,
  };
}

/** Adds the `app` driver, and fails a test in which the page throws. */
export const test = baseTest.extend({
  async app({ page }, runTest) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await runTest(await createAppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});
