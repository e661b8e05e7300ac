import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/chromium';

export default defineConfig({
  testDir: 'test',
  fullyParallel: true,
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromiumPath() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
  },
  projects: [
    { name: 'browser build', testMatch: 'browser/support/*.setup.ts', timeout: 600_000 },
    { name: 'release build', testMatch: 'release/*.setup.ts', timeout: 600_000 },
    { name: 'browser', testMatch: 'browser/*.spec.ts', dependencies: ['browser build'] },
    { name: 'release', testMatch: 'release/*.spec.ts', dependencies: ['release build'] },
  ],
});
