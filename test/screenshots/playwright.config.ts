import { defineConfig } from '@playwright/test';

import baseConfig from '@/playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  globalSetup: '../e2e/support/global-setup.ts',
});
