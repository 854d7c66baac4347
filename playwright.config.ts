import { defineConfig } from '@playwright/test';
import { PHONE } from './e2e/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { ...PHONE, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
