const { defineConfig } = require('@playwright/test');
const { execSync } = require('node:child_process');

const PREVIEW_PORT = 8099;
// PREVIEW_URL points the tests at a running `npm run dev` instead of a new export.
const previewUrl = process.env.PREVIEW_URL;
const chromiumPath = process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim();

const previewServer = {
  command: `npx expo export -p web && npx expo serve --port ${PREVIEW_PORT}`,
  cwd: 'dev',
  port: PREVIEW_PORT,
  timeout: 600_000,
};

module.exports = defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: previewUrl ? undefined : [previewServer],
});
