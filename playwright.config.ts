import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/stack/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: process.env.CI ? '100%' : '50%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000 },
});
