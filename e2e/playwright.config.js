import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import which from 'which';

// The headless shell comes first: it opens a page in half the time of the full browser.
const chromiumNames = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const foundPaths = chromiumNames.map((name) => which.sync(name, { nothrow: true }));
  const path = process.env.CHROMIUM_PATH ?? foundPaths.find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH.');
  return path;
}

export default defineConfig({
  testDir: 'tests',
  outputDir: '../test-results',
  globalSetup: './support/globalSetup.js',
  // Playwright would compile the app's ES modules to CommonJS, which hides their named exports.
  build: { external: ['**/app/src/**', '**/common/**'] },
  fullyParallel: true,
  workers: availableParallelism() > 2 ? 3 : 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
