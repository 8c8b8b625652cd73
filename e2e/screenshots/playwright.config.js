import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config.js';
import { fakeCaptureOptions } from '../support/live.js';

// The preview takes its font scale from the browser's default font size.
const defaultFontSize = Math.round(16 * (process.env.SCREENSHOT_FONT_SCALE ?? 1));

export default defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: '../support/globalSetup.js',
  timeout: 300_000,
  use: {
    launchOptions: {
      ...fakeCaptureOptions,
      args: [...fakeCaptureOptions.args, `--blink-settings=defaultFontSize=${defaultFontSize}`],
    },
  },
});
