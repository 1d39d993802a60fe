const { defineConfig } = require('@playwright/test');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { findChromiumPath } = require('./e2e/findChromiumPath.cjs');

const PREVIEW_PORT = 8099;
const BACKUP_PORT_OFFSET = 10_000;
// PREVIEW_URL points the tests at a running `npm run dev` instead of a new export.
const previewUrl = process.env.PREVIEW_URL;
const baseURL = previewUrl ?? `http://localhost:${PREVIEW_PORT}`;
// Each preview gets its own backup server, apart from that of `npm run dev`.
const backupPort = String(Number(new URL(baseURL).port) + BACKUP_PORT_OFFSET);

const previewServer = {
  command: `npx expo export -p web && npx expo serve --port ${PREVIEW_PORT}`,
  cwd: 'dev',
  port: PREVIEW_PORT,
  timeout: 600_000,
};

function createDataDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'phasewell-e2e-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}

// Workers load this file again, and inherit the variable.
process.env.E2E_DATA_DIRECTORY ??= createDataDirectory();

const backupServer = {
  command: 'npm run -s server:dev',
  url: `http://127.0.0.1:${backupPort}/health`,
  stderr: 'ignore',
  env: {
    BIND_ADDRESS: '127.0.0.1',
    PORT: backupPort,
    DATABASE_URL: `sqlite:///${path.join(process.env.E2E_DATA_DIRECTORY, 'phasewell.sqlite3')}`,
    PHOTO_DIRECTORY: path.join(process.env.E2E_DATA_DIRECTORY, 'photos'),
    MIN_FREE_DISK_BYTES: '0',
  },
};

module.exports = defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL,
    storageState: {
      cookies: [],
      origins: [{ origin: baseURL, localStorage: [{ name: 'dev:backupPort', value: backupPort }] }],
    },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: previewUrl ? [backupServer] : [backupServer, previewServer],
});
