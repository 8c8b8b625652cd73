import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config.js';

export default defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: '../support/globalSetup.js',
  timeout: 300_000,
});
