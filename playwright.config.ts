import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/stack/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // Each worker runs a browser, a server and its PostgreSQL connections.
  workers: Math.min(availableParallelism(), 4),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000 },
});
